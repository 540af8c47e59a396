import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopyableKey } from '@src/components/account/CopyableKey';
import { TitledSection } from '@src/components/layout/TitledSection';
import { Glyph } from '@src/components/ui/Glyph';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';
import { useAccount, useLogbook } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { AccountExits } from './AccountExits';

const SYNC_LOOKS = {
    synced: { glyph: 'cloud-done-outline', ink: 'success' },
    waiting: { glyph: 'cloud-upload-outline', ink: 'accent' },
    local: { glyph: 'phone-portrait-outline', ink: 'muted' },
} as const;

const SyncState = ({ isSignedIn }: { isSignedIn: boolean }) => {
    const { t } = useTranslation();
    const waitingCount = useLogbook((view) => view.queuedCount);
    const queueState = waitingCount === 0 ? 'synced' : 'waiting';
    const state = isSignedIn ? queueState : 'local';
    const { glyph, ink } = SYNC_LOOKS[state];
    return (
        <View style={styles.sync}>
            <Glyph name={glyph} colour={usePalette().text[ink]} />
            <View style={styles.fill}>
                <ThemedText testID="sync-state" kind="strong">
                    {t(`account.sync.${state}`, { climbs: formatCount(waitingCount) })}
                </ThemedText>
                <ThemedText kind="note" ink="muted">
                    {t(`account.syncHints.${state}`)}
                </ThemedText>
            </View>
        </View>
    );
};

export const AccountSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { status, displayName, key, hasExpired } = useAccount((view) => view);
    if (status === 'loading') return null;
    const isSignedIn = status === 'signedIn';

    return (
        <TitledSection title={t('account.title')}>
            {isSignedIn && (
                <View>
                    <ThemedText testID="display-name" kind="heading" selectable>
                        {displayName}
                    </ThemedText>
                    <ThemedText kind="note" ink="muted">
                        {t('account.nameNote')}
                    </ThemedText>
                </View>
            )}
            <SyncState isSignedIn={isSignedIn} />
            {!isSignedIn && (
                <PillButton
                    testID="open-sign-in"
                    label={t(hasExpired ? 'account.prompt.expired.title' : 'account.signIn')}
                    onPress={() => navigation.navigate('SignIn')}
                />
            )}
            {key !== null && (
                <View style={styles.key}>
                    <View>
                        <ThemedText kind="strong">{t('account.key.label')}</ThemedText>
                        <ThemedText kind="note" ink="muted">
                            {t('account.key.about')}
                        </ThemedText>
                    </View>
                    <CopyableKey climberKey={key} />
                </View>
            )}
            {(isSignedIn || hasExpired) && <AccountExits />}
        </TitledSection>
    );
};

const styles = StyleSheet.create({
    sync: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    fill: { flex: 1 },
    key: { gap: space.s },
});
