import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountNotice } from '@src/components/account/AccountNotice';
import { KeyboardRoom } from '@src/components/account/KeyboardRoom';
import { SignInPrompt } from '@src/components/account/SignInPrompt';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAccount } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';

import { NightRidge } from './components/NightRidge';
import { SignedInRidge } from './components/SignedInRidge';

export const RidgeScreen = () => {
    const { t } = useTranslation();
    const name = useAccount((state) => (state.status === 'signedIn' ? state.displayName : null));

    if (name !== null) return <SignedInRidge key={name} name={name} />;
    return (
        <KeyboardRoom>
            <ScreenFrame title={t('ridge.tab')}>
                <NightRidge>
                    <ThemedText kind="strong" ink="onSky" isCentred style={styles.invitation}>
                        {t('ridge.invitation')}
                    </ThemedText>
                </NightRidge>
                <AccountNotice />
                <SignInPrompt />
            </ScreenFrame>
        </KeyboardRoom>
    );
};

const styles = StyleSheet.create({ invitation: { paddingHorizontal: space.xl } });
