import { createSerialQueue } from '@src/core/serialQueue';
import { ALERT_KINDS, type PlannedAlert } from '@src/core/timer/alerts';
import type { AlertText, Notifier } from '@src/platform/notifier.types';

/**
 * Makes the pending alerts match a plan. Calls go out one at a time, so one that is slow cannot
 * land after the Stop that should have cancelled it.
 */
export const createAlertMatcher = (
    notifier: Pick<Notifier, 'schedule' | 'cancel'>,
    textOf: (alert: PlannedAlert) => AlertText,
): ((plan: PlannedAlert[]) => void) => {
    const inOrder = createSerialQueue();
    let latestPlan: PlannedAlert[] = [];

    return (plan) => {
        latestPlan = plan;
        const enqueue = (call: () => Promise<unknown>) => {
            // The timer works without alerts, and each return to the front matches them again.
            inOrder(async () => (plan === latestPlan ? call() : undefined)).catch(() => undefined);
        };
        // Cancelling every kind also clears an alert of the last climb that is still on screen.
        for (const kind of ALERT_KINDS) enqueue(() => notifier.cancel(kind));
        for (const alert of plan) enqueue(() => notifier.schedule(alert.at, textOf(alert)));
    };
};
