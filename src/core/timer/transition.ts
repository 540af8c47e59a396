import { withSubject } from '../sessions/merge';
import type { Session } from '../sessions/session';
import { type PlannedAlert, plannedAlerts, SIGNAL_WITHIN_MS } from './alerts';
import { catchUp } from './catchUp';
import { adoptCopy, type Filed, markFiled } from './history';
import { altitudeOf, deadlineOf, isRunning, phaseOf, subjectOf } from './readout';
import { beginRun, endRun, type NewClimb, pauseRun, resumeRun } from './run';
import { type Gains, NO_GAINS, type TimerState } from './timerState';

export type TimerCommand =
    | { type: 'tick' }
    /** Starts, resumes, or ends the rest and starts the next climb. */
    | { type: 'start'; climb: NewClimb }
    | { type: 'startFromAlert'; climb: NewClimb; alertKey: string }
    | { type: 'pause' }
    | { type: 'stop' }
    /** For the climb under way. One that has ended keeps its own. */
    | { type: 'setSubject'; name: string | null }
    | { type: 'leave' }
    | { type: 'return' }
    /** The app was not running, so all time since the last save was time away. */
    | { type: 'launch' }
    /** History has changed, by taking over finished sessions or by sessions from elsewhere. */
    | { type: 'filed'; filed: Filed }
    | { type: 'adoptCopy'; copy: Session };

export type TimerEffect =
    /** `isProgressOnly`: the last save would come to the same state by catching up. */
    | { type: 'save'; isProgressOnly: boolean }
    /** The pending alerts and the lock screen no longer match the timer. */
    | { type: 'matchSignals' }
    /** A climb or a rest ran out with the app in front, where its alert is not shown. */
    | { type: 'signalEnd'; alert: PlannedAlert }
    /** A command changed the phase. */
    | { type: 'cuePhaseChange' }
    | { type: 'announce'; gains: Gains; wasAway: boolean };

export interface TimerStep {
    timer: TimerState;
    effects: TimerEffect[];
}

/** Ticks come every second, so a longer gap is a clock set forward or a computer that slept. */
const LONGEST_TICK_MS = 5000;

const markAway = (timer: TimerState): TimerState =>
    timer.run === null || timer.away !== null ? timer : { ...timer, away: NO_GAINS };

const applyCommand = (timer: TimerState, command: TimerCommand, now: number): TimerState => {
    const { run } = timer;
    const phase = phaseOf(timer);
    switch (command.type) {
        case 'tick':
        case 'launch':
            return timer;
        case 'start':
            if (phase === 'climbing') return timer;
            if (run && phase === 'paused')
                return { ...timer, run: resumeRun(run, command.climb.utcOffsetMinutes) };
            return { ...endRun(timer), run: beginRun(command.climb, now) };
        case 'startFromAlert': {
            if (command.alertKey === timer.answeredAlertKey) return timer;
            const answered = { ...timer, answeredAlertKey: command.alertKey };
            return phase === 'paused'
                ? answered
                : applyCommand(answered, { ...command, type: 'start' }, now);
        }
        case 'pause':
            return run && phase === 'climbing' ? { ...timer, run: pauseRun(run) } : timer;
        case 'stop':
            return endRun(timer);
        case 'setSubject':
            if (!run || phase === 'resting' || subjectOf(timer) === command.name) return timer;
            return {
                ...timer,
                run: { ...run, session: withSubject(run.session, command.name, now) },
            };
        case 'filed':
            return markFiled(timer, command.filed);
        case 'adoptCopy':
            return adoptCopy(timer, command.copy);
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
    const timer = applyCommand(current, command, now);
    const effects: TimerEffect[] = [];

    const isInFront = current.away === null;
    const hasRunOut = phaseOf(current) !== phaseOf(before);
    const gapMs = now - (before.run?.seenAt ?? now);

    // A tick inside a minute changes only the clock reading, which is not worth a write.
    if (timer !== current || current.run?.session !== before.run?.session) {
        effects.push({ type: 'save', isProgressOnly: timer === current && gapMs >= 0 });
    }

    // iOS counts down to an alert and ignores the clock, so a jump either way moves it.
    const hasClockJumped = gapMs < 0 || (isInFront && isRunning(before) && gapMs > LONGEST_TICK_MS);
    const hasArrived = command.type === 'launch' || command.type === 'return';
    const hasNewPlan =
        deadlineOf(timer) !== deadlineOf(current) ||
        timer.run?.session.id !== current.run?.session.id ||
        subjectOf(timer) !== subjectOf(current) ||
        (timer.run !== null && altitudeOf(timer) !== altitudeOf(current));
    // A deadline that passes while away is left alone: its alert is about to ring.
    if (hasClockJumped || hasArrived || hasNewPlan || (isInFront && hasRunOut)) {
        effects.push({ type: 'matchSignals' });
    }

    if (isInFront && hasRunOut) {
        const alert = plannedAlerts(before).findLast(({ at }) => at <= now);
        if (alert && now - alert.at <= SIGNAL_WITHIN_MS) effects.push({ type: 'signalEnd', alert });
    } else if (isInFront && phaseOf(timer) !== phaseOf(current)) {
        effects.push({ type: 'cuePhaseChange' });
    }

    // What is gained while away is kept until the return, and told once.
    const untold = isInFront ? gains : command.type === 'return' && current.away;
    if (untold && untold.meters > 0) {
        effects.push({ type: 'announce', gains: untold, wasAway: !isInFront });
    }
    return { timer, effects };
};

/** The sessions of a timer that nothing runs any more. Its climb went on until `endedAt`. */
export const sessionsLeftIn = (timer: TimerState, endedAt: number): Session[] =>
    endRun(catchUp(markAway(timer), endedAt).timer).finished;
