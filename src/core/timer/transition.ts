import { arrive, changeNews, type News, type NewsCommand } from '../news/news';
import { withSubject } from '../sessions/merge';
import type { Session } from '../sessions/session';
import { takeAdBreak } from './adBreak';
import { type PlannedAlert, plannedAlerts, SIGNAL_WITHIN_MS } from './alerts';
import { catchUp } from './catchUp';
import { adoptCopy, type Filed, markFiled } from './history';
import { altitudeOf, deadlineOf, isRunning, isUnderWay, phaseOf, subjectOf } from './readout';
import { beginRun, endRun, type NewClimb, pauseRun, resumeRun } from './run';
import type { TimerState } from './timerState';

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
    | { type: 'adoptCopy'; copy: Session }
    | { type: 'changeNews'; change: NewsCommand };

export type TimerEffect =
    /** `isProgressOnly`: catching up from the last save would give the same metres. */
    | { type: 'save'; isProgressOnly: boolean }
    /** The pending alerts and the lock screen no longer match the timer. */
    | { type: 'matchSignals' }
    /** A climb or a rest ran out with the app in front, where its alert is not shown. */
    | { type: 'signalEnd'; alert: PlannedAlert }
    /** A command changed the phase. */
    | { type: 'cuePhaseChange' }
    | { type: 'beginAdBreak'; sessionId: string };

export interface TimerStep {
    timer: TimerState;
    effects: TimerEffect[];
}

/** Ticks come every second, so a longer gap is a clock set forward or a computer that slept. */
const LONGEST_TICK_MS = 5000;

const markAway = (timer: TimerState): TimerState =>
    timer.run === null || timer.isAway ? timer : { ...timer, isAway: true };

const withNews = (timer: TimerState, news: News): TimerState =>
    news === timer.news ? timer : { ...timer, news };

/** However a climb has ended, its news becomes the arrival. */
const arriveIfEnded = (timer: TimerState): TimerState =>
    isUnderWay(timer) ? timer : withNews(timer, arrive(timer.news));

/** What a command says of the time before it, so that it touches no news that it brings itself. */
const applyBeforeCatchUp = (timer: TimerState, command: TimerCommand): TimerState => {
    if (command.type === 'launch') return markAway(timer);
    if (command.type === 'changeNews')
        return withNews(timer, changeNews(timer.news, command.change));
    // The button is under the card. An alert's button is not, so that one leaves the card up.
    if (command.type === 'start' && !isUnderWay(timer))
        return withNews(timer, changeNews(timer.news, { type: 'closeArrival' }));
    return timer;
};

const applyCommand = (timer: TimerState, command: TimerCommand, now: number): TimerState => {
    const { run } = timer;
    const phase = phaseOf(timer);
    switch (command.type) {
        case 'tick':
        case 'launch':
        case 'changeNews':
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
            if (!run || !isUnderWay(timer) || subjectOf(timer) === command.name) return timer;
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
            return timer.isAway ? { ...timer, isAway: false } : timer;
    }
};

/** The whole timer: every command first brings it up to now. The effects are for the caller to carry out. */
export const transition = (before: TimerState, command: TimerCommand, now: number): TimerStep => {
    const prepared = applyBeforeCatchUp(before, command);
    const current = arriveIfEnded(catchUp(prepared, now));
    let timer = arriveIfEnded(applyCommand(current, command, now));
    const effects: TimerEffect[] = [];

    const isInFront = !current.isAway;
    const hasRunOut = phaseOf(current) !== phaseOf(before);
    const gapMs = now - (before.run?.seenAt ?? now);

    const { run } = timer;
    if (run && isInFront && hasRunOut && phaseOf(timer) === 'resting') {
        const counted = takeAdBreak(timer, run);
        if (counted !== timer) effects.push({ type: 'beginAdBreak', sessionId: run.session.id });
        timer = counted;
    }

    // Finds can be judged again, so that waits for the save that a running timer makes anyway.
    const canWait = command.type === 'changeNews' && command.change.type === 'judgeFinds';
    const isNewsUnsaved = timer.news !== before.news && !(canWait && isRunning(timer));
    // A tick inside a minute changes only the clock reading, which is not worth a write.
    if (timer !== current || isNewsUnsaved || run?.session !== before.run?.session) {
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
    return { timer, effects };
};

/** The sessions of a timer that nothing runs any more. Its climb went on until `endedAt`. */
export const sessionsLeftIn = (timer: TimerState, endedAt: number): Session[] =>
    endRun(catchUp(markAway(timer), endedAt)).finished;
