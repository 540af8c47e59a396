import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountNotice } from '@src/components/account/AccountNotice';
import { KeyboardRoom } from '@src/components/account/KeyboardRoom';
import { NewKeyCard } from '@src/components/account/NewKeyCard';
import { SignInPrompt } from '@src/components/account/SignInPrompt';
import { EmptyState } from '@src/components/layout/EmptyState';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { useAccount } from '@src/hooks/useApp';
import { climberName } from '@src/i18n/climberName';

export const SignInScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useAccount((state) => (state.status === 'signedIn' ? state.displayName : null));

    // A slow sign-in may finish after the user has gone back already.
    const leave = () => {
        if (navigation.isFocused()) navigation.goBack();
    };

    return (
        <KeyboardRoom>
            <ScreenFrame title={t('account.signIn')} onBack={leave}>
                <AccountNotice onDismiss={leave} />
                <SignInPrompt onKeyAccepted={leave} />
                {name !== null && (
                    <>
                        <NewKeyCard onDismiss={leave} />
                        <EmptyState
                            glyph="person-outline"
                            title={t('account.signedInAs', { name: climberName(name) })}
                            message={t('account.nameNote')}
                        />
                    </>
                )}
            </ScreenFrame>
        </KeyboardRoom>
    );
};
