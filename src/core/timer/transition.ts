import { type PlannedAlert, plannedAlerts } from './alerts';
import { catchUp } from './catchUp';
import { deadlineOf, phaseOf } from './readout';
import { beginRun, endRun, type NewClimb, pauseRun, resumeRun } from './run';
import { type Gains, NO_GAINS, type TimerState } from './timerState';

export type TimerCommand =
    | { type: 'tick' }
    /** Starts, resumes, or ends the rest and starts the next climb. */
    | { type: 'start'; climb: NewClimb }
    | { type: 'startFromAlert'; climb: NewClimb; alertKey: string }
    | { type: 'pause' }
    | { type: 'stop' }
    | { type: 'leave' }
    | { type: 'return' }
    /** The app was not running, so all time since the last save was time away. */
    | { type: 'launch' };

export type TimerEffect =
    | { type: 'save' }
    | { type: 'matchAlerts'; alerts: PlannedAlert[] }
    | { type: 'cuePhaseChange' }
    | { type: 'announce'; gains: Gains; wasAway: boolean };

export interface TimerStep {
    timer: TimerState;
    effects: TimerEffect[];
}

const markAway = (timer: TimerState): TimerState =>
    timer.run === null || timer.away !== null ? timer : { ...timer, away: NO_GAINS };

const obey = (timer: TimerState, command: TimerCommand, now: number): TimerState => {
    const { run } = timer;
    const phase = phaseOf(timer);
    switch (command.type) {
        case 'tick':
        case 'launch':
            return timer;
        case 'start':
            if (phase === 'climbing') return timer;
            if (run && phase === 'paused') return { ...timer, run: resumeRun(run) };
            return { ...endRun(timer), run: beginRun(command.climb, now) };
        case 'startFromAlert': {
            if (command.alertKey === timer.answeredAlertKey) return timer;
            const answered = { ...timer, answeredAlertKey: command.alertKey };
            return phase === 'paused'
                ? answered
                : obey(answered, { ...command, type: 'start' }, now);
        }
        case 'pause':
            return run && phase === 'climbing' ? { ...timer, run: pauseRun(run) } : timer;
        case 'stop':
            return endRun(timer);
        case 'leave':
            return markAway(timer);
        case 'return':
            return timer.away === null ? timer : { ...timer, away: null };
    }
};

/** The whole timer: every command first brings it up to now. The effects are for the caller to carry out. */
export const transition = (before: TimerState, command: TimerCommand, now: number): TimerStep => {
    const { timer: current, gains } = catchUp(
        command.type === 'launch' ? markAway(before) : before,
        now,
    );
    const timer = obey(current, command, now);
    const effects: TimerEffect[] = [];

    // A tick inside a minute changes only the clock reading, which is not worth a write.
    if (timer !== current || current.run?.session !== before.run?.session) {
        effects.push({ type: 'save' });
    }

    // A deadline that simply passes is left alone: its alert is about to ring.
    const wasClockSetBack = before.run !== null && now < before.run.seenAt;
    const hasArrived = command.type === 'launch' || command.type === 'return';
    const hasNewPlan =
        deadlineOf(timer) !== deadlineOf(current) ||
        timer.run?.session.id !== current.run?.session.id;
    if (wasClockSetBack || hasArrived || hasNewPlan) {
        effects.push({ type: 'matchAlerts', alerts: plannedAlerts(timer) });
    }

    if (current.away === null && phaseOf(timer) !== phaseOf(before)) {
        effects.push({ type: 'cuePhaseChange' });
    }

    // What is gained while away is kept until the return, and told once.
    const untold = current.away === null ? gains : command.type === 'return' && current.away;
    if (untold && untold.meters > 0) {
        effects.push({ type: 'announce', gains: untold, wasAway: current.away !== null });
    }
    return { timer, effects };
};
