import { MINUTE_MS } from '../calendar';
import { MAX_STRETCHES, type Session, type Stretch } from '../sessions/session';
import { msLeftOf } from './readout';
import type { Run, TimerState } from './timerState';

export interface NewClimb {
    id: string;
    climbMinutes: number;
    restMinutes: number;
    utcOffsetMinutes: number;
    subject?: string | null;
}

export const beginRun = (climb: NewClimb, now: number): Run => ({
    session: {
        id: climb.id,
        state: 'climbing',
        startedAt: now,
        endedAt: null,
        utcOffsetMinutes: climb.utcOffsetMinutes,
        plannedMinutes: climb.climbMinutes,
        creditedMinutes: 0,
        backgroundMinutesCredited: 0,
        deleted: false,
        ...(climb.subject && { subject: { name: climb.subject, setAt: now } }),
        stretches: [{ from: now, to: now }],
        encounters: [],
    },
    restMinutes: climb.restMinutes,
    phaseEndsAt: now + climb.climbMinutes * MINUTE_MS,
    seenAt: now,
});

export const extendLastStretch = (stretches: Stretch[], to: number): Stretch[] =>
    stretches.map((stretch, position) =>
        position === stretches.length - 1 ? { ...stretch, to } : stretch,
    );

export const pauseRun = (run: Run): Run => ({
    ...run,
    phaseEndsAt: null,
    session: {
        ...run.session,
        state: 'paused',
        stretches: extendLastStretch(run.session.stretches, run.seenAt),
    },
});

/** Past the limit the two oldest stretches become one of the same total length. */
const withRoomForOneMore = (stretches: Stretch[]): Stretch[] => {
    const [first, second, ...rest] = stretches;
    if (stretches.length < MAX_STRETCHES || !first || !second) return stretches;
    return [{ ...second, from: second.from - (first.to - first.from) }, ...rest];
};

export const resumeRun = (run: Run, utcOffsetMinutes: number): Run => ({
    ...run,
    phaseEndsAt: run.seenAt + msLeftOf(run),
    session: {
        ...run.session,
        state: 'climbing',
        stretches: [
            ...withRoomForOneMore(run.session.stretches),
            {
                from: run.seenAt,
                to: run.seenAt,
                ...(utcOffsetMinutes !== run.session.utcOffsetMinutes && { utcOffsetMinutes }),
            },
        ],
    },
});

/** Moves the whole run onto a clock that was set back, so its progress and order both hold. */
export const shiftRun = (run: Run, byMs: number): Run => {
    const { session } = run;
    return {
        ...run,
        seenAt: run.seenAt + byMs,
        phaseEndsAt: run.phaseEndsAt === null ? null : run.phaseEndsAt + byMs,
        session: {
            ...session,
            startedAt: session.startedAt + byMs,
            endedAt: session.endedAt === null ? null : session.endedAt + byMs,
            stretches: session.stretches.map((stretch) => ({
                ...stretch,
                from: stretch.from + byMs,
                to: stretch.to + byMs,
            })),
            encounters: session.encounters.map((met) => ({ ...met, metAt: met.metAt + byMs })),
        },
    };
};

const endedSessionOf = (run: Run): Session => {
    if (run.session.state === 'resting') return { ...run.session, state: 'done' };
    const { session } = run.phaseEndsAt === null ? run : pauseRun(run);
    return { ...session, state: 'stopped', endedAt: session.stretches.at(-1)?.to ?? run.seenAt };
};

export const endRun = (timer: TimerState): TimerState => {
    if (timer.run === null) return timer;
    const session = endedSessionOf(timer.run);
    const finished = session.creditedMinutes > 0 ? [...timer.finished, session] : timer.finished;
    return { ...timer, run: null, finished };
};
