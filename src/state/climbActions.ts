import { localOffsetAt } from '@src/core/calendar';
import type { NewClimb } from '@src/core/timer/run';
import { randomId } from '@src/platform/randomId';

import { engine } from './engine';
import { usePreferences } from './usePreferences';

const newClimb = (): NewClimb => {
    const { climbMinutes, restMinutes } = usePreferences.getState().settings;
    return {
        id: randomId(),
        climbMinutes,
        restMinutes,
        utcOffsetMinutes: localOffsetAt(Date.now()),
    };
};

export const dismissAwaySummary = (): void => engine.view.setState({ awaySummary: null });

export const dismissDamageNotice = (): void => void engine.dismissDamageNotice();

/** Start, Resume and Next climb. */
export const startClimb = (): void => {
    dismissAwaySummary();
    void engine.send({ type: 'start', climb: newClimb() });
};

export const startClimbFromAlert = (alertKey: string): void =>
    void engine.send({ type: 'startFromAlert', climb: newClimb(), alertKey });

export const pauseClimb = (): void => void engine.send({ type: 'pause' });

/** Stop and End rest. */
export const stopClimb = (): void => void engine.send({ type: 'stop' });
