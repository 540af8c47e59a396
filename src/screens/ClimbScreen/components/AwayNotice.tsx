import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import { kindById } from '@src/core/catalogue/kinds';
import { formatCount } from '@src/core/format';
import { useApp, useNews } from '@src/hooks/useApp';
import { formatDate, formatTime } from '@src/i18n/dates';

const MOST_NAMES = 2;

export const AwayNotice = () => {
    const { t } = useTranslation();
    const { news } = useApp();
    const summary = useNews((state) => state.awaySummary);
    if (!summary) return null;

    const describeEnd = (at: number) => {
        const time = formatTime(at);
        if (isToday(at)) return t('climb.away.endedToday', { time });
        return t('climb.away.endedEarlier', { day: formatDate(at, 'date'), time });
    };

    const list = (names: string[]) => {
        const named = names.slice(0, MOST_NAMES).join(t('guide.separator'));
        const more = names.length - MOST_NAMES;
        return more > 0 ? t('news.andMore', { names: named, more }) : named;
    };
    const kinds = [...new Set(summary.kindIds)]
        .flatMap((id) => kindById(id) ?? [])
        .map(({ id }) => t(`kinds.${id}.name`));
    const milestones = summary.milestoneIds.map((id) => t(`milestones.${id}.name`)).reverse();
    const sentences = [
        summary.climbEndedAt === null ? t('climb.away.kept') : describeEnd(summary.climbEndedAt),
        kinds.length > 0 && t('news.met', { names: list(kinds) }),
        milestones.length > 0 && t('news.passed', { names: list(milestones) }),
    ];

    return (
        <Notice
            testID="away-summary"
            glyph="trending-up"
            title={t('climb.away.gain', { meters: formatCount(summary.meters) })}
            message={sentences.filter(Boolean).join(' ')}
            onDismiss={news.dismissAwaySummary}
        />
    );
};
