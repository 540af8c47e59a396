import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';

/** Shows nothing unless this reading of history has failed. */
export const ReadProblem = ({ query }: { query: UseQueryResult }) => {
    const { t } = useTranslation();
    if (!useIsFocused() || !query.isError) return null;
    return (
        <>
            <ProblemBanner message={t('records.readFailed')} />
            <PillButton
                rank="secondary"
                label={t('ui.tryAgain')}
                onPress={() => void query.refetch()}
            />
        </>
    );
};
