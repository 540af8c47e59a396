import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';

export const FindsProblem = ({ onRetry }: { onRetry: () => unknown }) => {
    const { t } = useTranslation();
    return (
        useIsFocused() && (
            <>
                <ProblemBanner message={t('guide.unreadable')} />
                <PillButton rank="secondary" label={t('ui.tryAgain')} onPress={() => onRetry()} />
            </>
        )
    );
};
