import { useTranslation } from 'react-i18next';

import { ChoicePrompt } from './ChoicePrompt';

interface ConfirmPromptProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isBusy?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

/** Open while it is mounted. Leaving its screen cancels it. */
export const ConfirmPrompt = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    isBusy = false,
    onConfirm,
    onCancel,
}: ConfirmPromptProps) => {
    const { t } = useTranslation();
    const rank = isDestructive ? 'danger' : 'primary';
    return (
        <ChoicePrompt
            title={title}
            message={message}
            choices={[
                { testID: 'confirm', label: confirmLabel, rank, isBusy, onPress: onConfirm },
                { testID: 'cancel', label: cancelLabel ?? t('ui.cancel'), onPress: onCancel },
            ]}
            onClose={onCancel}
        />
    );
};
