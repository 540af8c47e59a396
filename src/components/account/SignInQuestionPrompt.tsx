import { useTranslation } from 'react-i18next';

import { ChoicePrompt } from '@src/components/modals/ChoicePrompt';
import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';

import type { OpenQuestion } from './useSignIn';

export const SignInQuestionPrompt = ({ way, question, answer }: OpenQuestion) => {
    const { t } = useTranslation();
    const proceed = () => answer('proceed');
    const cancel = () => answer('cancel');

    if (question.topic === 'dropKey') {
        const { key } = question;
        return (
            <ConfirmPrompt
                title={t('account.dropKey.title')}
                message={t(`account.dropKey.${key === null ? 'unreadable' : 'known'}`, { key })}
                confirmLabel={t('account.dropKey.confirm')}
                isDestructive
                onConfirm={proceed}
                onCancel={cancel}
            />
        );
    }

    const keepApart = {
        testID: 'keep-apart',
        label: t('account.switch.keepApart'),
        onPress: () => answer('keepApart'),
    };
    const message = t('account.switch.message');
    return (
        <ChoicePrompt
            title={t(`account.switch.${way}`)}
            message={
                question.canKeepApart
                    ? `${message}\n\n${t('account.switch.apartMessage')}`
                    : message
            }
            choices={[
                { testID: 'confirm', label: t('account.switch.confirm'), onPress: proceed },
                ...(question.canKeepApart ? [keepApart] : []),
                { testID: 'cancel', label: t('ui.cancel'), onPress: cancel },
            ]}
            onClose={cancel}
        />
    );
};
