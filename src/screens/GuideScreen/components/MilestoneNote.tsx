import { useTranslation } from 'react-i18next';

import { useDateText } from '@src/components/hooks/useDateText';
import { Notice } from '@src/components/ui/Notice';
import type { Milestone } from '@src/core/catalogue/milestones';
import { formatAltitude } from '@src/core/format';
import { formatHeight } from '@src/core/guide/heightText';
import { useReachedAt } from '@src/data/history/useReachedAt';

interface MilestoneNoteProps {
    milestone: Milestone;
    altitudeM: number;
    onDismiss: () => void;
}

/** A milestone's message is its reward, so one still ahead shows only the way to go. */
export const MilestoneNote = ({ milestone, altitudeM, onDismiss }: MilestoneNoteProps) => {
    const { t } = useTranslation();
    const dateText = useDateText();
    const { id, heightM } = milestone;
    const reachedAt = useReachedAt(heightM).data;
    const isReached = altitudeM >= heightM;
    const lines = isReached
        ? [t(`milestones.${id}.message`)]
        : [t('guide.toGo', { distance: formatAltitude(heightM - altitudeM) })];
    if (isReached && reachedAt) lines.push(t('guide.reachedOn', { date: dateText(reachedAt) }));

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
