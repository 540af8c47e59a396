import { AppState } from 'react-native';

import { phaseOf } from '@src/core/timer/readout';
import { i18n } from '@src/i18n';
import { cuePhaseChange } from '@src/platform/haptics';
import { notifier } from '@src/platform/notifier';
import { tabTurn } from '@src/platform/tabTurn';
import { logbook } from '@src/storage/deviceStorage';

import { createAlertMatcher } from './alertMatcher';
import { createClimbEngine } from './climbEngine';
import { tellOfRestStart } from './restStart';
import { dismissEncounter, queueMilestones, showEncounter } from './useNews';

/** iOS reports `inactive` under its own overlays, such as Control Centre, with the app still in sight. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

export const matchAlerts = createAlertMatcher(notifier, ({ kind, climbMinutes, restMinutes }) => ({
    kind,
    title: i18n.t(`alerts.${kind}.title`, { climbMinutes }),
    body: i18n.t(`alerts.${kind}.body`, { restMinutes }),
}));

export const engine = createClimbEngine({
    logbook,
    turn: tabTurn,
    clock: () => Date.now(),
    isInFront,
    matchAlerts,
    cuePhaseChange,
    announce: (gains, wasAway) => {
        queueMilestones(gains.milestoneIds);
        if (wasAway) {
            // The summary tells of the newer finds.
            dismissEncounter();
            return;
        }
        void showEncounter(gains.kindIds);
        const isResting = phaseOf(logbook.get().timer) === 'resting';
        if (gains.climbEndedAt !== null && isResting) tellOfRestStart();
    },
});
