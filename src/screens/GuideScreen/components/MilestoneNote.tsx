import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import type { Milestone } from '@src/core/catalogue/milestones';
import { formatAltitude } from '@src/core/format';
import { formatHeight } from '@src/core/guide/heightText';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { formatDay } from '@src/i18n/dates';

interface MilestoneNoteProps {
    milestone: Milestone;
    altitudeM: number;
    onDismiss: () => void;
}

/** A milestone's message is its reward, so one still ahead shows only the way to go. */
export const MilestoneNote = ({ milestone, altitudeM, onDismiss }: MilestoneNoteProps) => {
    const { t } = useTranslation();
    const { id, heightM } = milestone;
    const reachedAt = useHistory(historyQueries.reachedAt(heightM)).data;
    const isReached = altitudeM >= heightM;
    const lines = isReached
        ? [t(`milestones.${id}.message`)]
        : [t('guide.toGo', { distance: formatAltitude(heightM - altitudeM) })];
    if (isReached && reachedAt) {
        lines.push(t('guide.reachedOn', { date: formatDay(reachedAt.day, 'fullDate') }));
    }

    return (
        <Notice
            testID="milestone-note"
            glyph={isReached ? 'flag' : 'flag-outline'}
            title={`${t(`milestones.${id}.name`)} · ${formatHeight(heightM)}`}
            message={lines.join('\n')}
            onDismiss={onDismiss}
        />
    );
};
