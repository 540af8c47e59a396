import { SECOND_MS } from '@src/core/calendar';
import { kindById } from '@src/core/catalogue/kinds';
import { formatAltitude, formatCountdown } from '@src/core/format';
import type { PlannedAlert } from '@src/core/timer/alerts';
import type { StatusStage } from '@src/core/timer/status';
import { i18n } from '@src/i18n';
import { formatTime } from '@src/i18n/dates';
import type { AlertText } from '@src/platform/alerts/notifier.types';
import type { WordedStage } from '@src/platform/lockScreen/lockScreen.types';

const bodyOf = (alert: PlannedAlert): string => {
    if (alert.kind === 'rest-end') return i18n.t('alerts.rest-end.body');
    const milestoneId = alert.milestoneIds.at(-1);
    const kinds = [...new Set(alert.kindIds)].flatMap((id) => kindById(id) ?? []);
    const names = kinds.map(({ id }) => i18n.t(`kinds.${id}.name`)).join(i18n.t('guide.separator'));
    // A banner shows two lines, so the finds, which can run long, come last.
    return [
        i18n.t('alerts.climb-end.body', {
            altitude: formatAltitude(alert.altitudeM),
            time: formatTime(alert.restEndsAt),
        }),
        milestoneId &&
            i18n.t('alerts.climb-end.passed', { name: i18n.t(`milestones.${milestoneId}.name`) }),
        names && i18n.t('alerts.climb-end.met', { names }),
    ]
        .filter(Boolean)
        .join('\n');
};

export const wordAlert = (alert: PlannedAlert): AlertText => ({
    id: alert.kind,
    title:
        alert.kind === 'climb-end'
            ? i18n.t('alerts.climb-end.title', { meters: alert.meters })
            : i18n.t('alerts.rest-end.title'),
    body: bodyOf(alert),
    isShownInFront: false,
});

export const wordTestAlert = (): AlertText => ({
    id: 'test',
    title: i18n.t('alerts.test.title'),
    body: i18n.t('alerts.test.body'),
    isShownInFront: true,
});

export const wordStage = (stage: StatusStage): WordedStage => {
    const { phase, endsAt } = stage;
    const values = {
        altitude: formatAltitude(stage.altitudeM),
        time: endsAt === null ? '' : formatTime(endsAt),
        countdown: formatCountdown(Math.ceil(stage.lengthMs / SECOND_MS)),
    };
    return {
        ...stage,
        phaseName: i18n.t(`climb.phase.${phase}`),
        headline: i18n.t(`alerts.status.${phase}.headline`, values),
        // The subject comes last, where a long one is cut off and the time is not.
        detail: [i18n.t(`alerts.status.${phase}.detail`, values), stage.subject]
            .filter(Boolean)
            .join(' · '),
    };
};
