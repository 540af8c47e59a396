import { AppState } from 'react-native';

import { phaseOf } from '@src/core/timer/readout';
import { reportError } from '@src/platform/crashReports';
import { haptics } from '@src/platform/haptics';
import { lockScreen } from '@src/platform/lockScreen/lockScreen';
import { notifier } from '@src/platform/notifier';
import { tabTurn } from '@src/platform/tabTurn';
import { logbook } from '@src/storage/deviceStorage';

import { createSignals } from './alerts/signals';
import { createClimbEngine } from './climbEngine';
import { tellOfRestStart } from './restStart';
import { playChime } from './sound';
import { dismissEncounter, queueMilestones, showEncounter } from './useNews';

/** iOS reports `inactive` under its own overlays, such as Control Centre, with the app still in sight. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

export const signals = createSignals({
    notifier,
    lockScreen,
    haptics,
    playChime: (kind) => playChime(kind),
    clock: () => Date.now(),
    canAlert: tabTurn.isMine,
    report: reportError,
});

export const engine = createClimbEngine({
    logbook,
    turn: tabTurn,
    clock: () => Date.now(),
    isInFront,
    matchSignals: signals.match,
    signalEnd: (alert) => void signals.signalEnd(alert),
    cuePhaseChange: haptics.tick,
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
