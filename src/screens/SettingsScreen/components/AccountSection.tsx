import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountNotice } from '@src/components/account/AccountNotice';
import { CopyableKey } from '@src/components/account/CopyableKey';
import { TitledSection } from '@src/components/layout/TitledSection';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { canSignIn, type Identity } from '@src/data/account/accountState';
import { useAccount } from '@src/hooks/useApp';
import { useFreshSync } from '@src/hooks/useFreshSync';
import { climberName } from '@src/i18n/climberName';
import { space } from '@src/theme/metrics';

import { AccountActions } from './AccountActions';
import { AccountSyncLine } from './AccountSyncLine';

const KeyBlock = ({ identity: { key, keyState } }: { identity: Identity }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.key}>
            <View>
                <ThemedText kind="strong">
                    {t(keyState === 'new' ? 'account.key.saveTitle' : 'account.key.label')}
                </ThemedText>
                <ThemedText kind="note" ink="muted">
                    {t('account.key.about')}
                </ThemedText>
            </View>
            {keyState === 'inDoubt' && (
                <Notice
                    testID="key-in-doubt"
                    glyph="alert-circle"
                    message={t('account.key.inDoubt')}
                />
            )}
            <CopyableKey key={key} climberKey={key} />
        </View>
    );
};

export const AccountSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const state = useAccount((all) => all);
    useFreshSync();
    const { status } = state;
    if (status === 'loading') return null;
    const isRefused = status === 'refused';

    return (
        <TitledSection title={t('account.title')}>
            {'token' in state && (
                <View>
                    <ThemedText testID="display-name" kind="heading" selectable>
                        {climberName(state.displayName)}
                    </ThemedText>
                    <ThemedText kind="note" ink="muted">
                        {t('account.nameNote')}
                    </ThemedText>
                </View>
            )}
            <AccountNotice isPlain />
            {(status === 'signedIn' || status === 'signedOut' || isRefused) && (
                <AccountSyncLine isRefused={isRefused} />
            )}
            {canSignIn(state) && (
                <PillButton
                    testID="open-sign-in"
                    label={t(isRefused ? 'account.prompt.expired.title' : 'account.signIn')}
                    onPress={() => navigation.navigate('SignIn')}
                />
            )}
            {'key' in state && status !== 'gone' && (
                <>
                    <KeyBlock identity={state} />
                    <AccountActions identity={state} canReplaceKey={status === 'signedIn'} />
                </>
            )}
        </TitledSection>
    );
};

const styles = StyleSheet.create({ key: { gap: space.s } });
