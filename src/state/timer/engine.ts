import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Day, localDayOf, localOffsetAt, startOfDay } from '@src/core/calendar';
import type { NewsCommand } from '@src/core/news/news';
import { metersOnDay } from '@src/core/sessions/minutes';
import { msUntilNextSecond, unfiledSessionsOf } from '@src/core/timer/readout';
import type { NewClimb } from '@src/core/timer/run';
import { type TimerState, TRAILHEAD } from '@src/core/timer/timerState';
import {
    sessionsLeftIn,
    type TimerCommand,
    type TimerEffect,
    transition,
} from '@src/core/timer/transition';
import type { Logbook } from '@src/storage/logbook.types';

import { createRetryingSave } from '../retryingSave';

/** Timers stand still while a computer sleeps, so the date is read this often. */
const DATE_CHECK_MS = 30_000;

export interface TimerView {
    timer: TimerState;
    day: Day;
    todayMeters: number;
    isSaveFailing: boolean;
}

/** The effects that reach beyond the timer and its storage. */
export type OutsideEffect = Exclude<TimerEffect, { type: 'save' }>;

interface EngineParts {
    logbook: Logbook;
    clock: () => number;
    isInFront: () => boolean;
    /** The id, lengths and subject of a climb that would start now. */
    planClimb: () => Omit<NewClimb, 'utcOffsetMinutes'>;
    carryOut: (effect: OutsideEffect, timer: TimerState) => void;
    report: (error: unknown, place: string) => void;
}

/** A command takes effect at once; its promise settles when its save has been tried. */
export interface Engine {
    view: StoreApi<TimerView>;
    /** Loads what is stored and catches up. Until that succeeds every command is ignored. */
    open: () => Promise<void>;
    /** Start, Resume and Next climb. With a key, it is an alert's button that was pressed. */
    start: (alertKey?: string) => Promise<void>;
    pause: () => Promise<void>;
    /** Stop and End rest. */
    stop: () => Promise<void>;
    setSubject: (name: string | null) => Promise<void>;
    changeNews: (change: NewsCommand) => Promise<void>;
    leave: () => Promise<void>;
    comeBack: () => Promise<void>;
    tick: () => Promise<void>;
}

/** Runs the pure timer on the real clock: applies a transition, saves it, carries out its effects. */
export const createEngine = (parts: EngineParts): Engine => {
    const { logbook, clock, report } = parts;
    const view = createStore<TimerView>(() => ({
        timer: TRAILHEAD,
        day: localDayOf(clock()),
        todayMeters: 0,
        isSaveFailing: false,
    }));
    const isReady = () => logbook.view.getState().status === 'ready';
    let timer = TRAILHEAD;
    let isProgressOnly = true;
    let latestSave = Promise.resolve();
    let nextTick: ReturnType<typeof setTimeout> | undefined;
    let refreshedDay: Day | undefined;

    const trySave = createRetryingSave({
        save: () => logbook.saveTimer(timer, { isProgressOnly }),
        showFailing: (isSaveFailing) => view.setState({ isSaveFailing }),
        report,
    });

    const save = (options: { isProgressOnly: boolean }) => {
        ({ isProgressOnly } = options);
        latestSave = trySave();
    };

    const show = () => {
        const now = clock();
        const day = localDayOf(now);
        const todayMeters = logbook.filedOn(day) + metersOnDay(unfiledSessionsOf(timer), day);
        view.setState({ timer, day, todayMeters });

        // A screen that needs the same pages shows their failure.
        if (day !== refreshedDay) logbook.refreshToday().then(show, () => undefined);
        refreshedDay = day;

        // With the countdown still, the only change to wait for is the date.
        const untilMidnight = startOfDay(day + 1, localOffsetAt(now)) - now;
        const delay = msUntilNextSecond(timer) ?? Math.min(untilMidnight, DATE_CHECK_MS);
        clearTimeout(nextTick);
        nextTick = setTimeout(() => void send({ type: 'tick' }), delay);
    };

    const apply = (command: TimerCommand): void => {
        const step = transition(timer, command, clock());
        timer = step.timer;
        show();
        for (const effect of step.effects) {
            if (effect.type === 'save') save(effect);
            else parts.carryOut(effect, timer);
        }
    };

    const send = async (command: TimerCommand): Promise<void> => {
        if (!isReady()) return;
        apply(command);
        await latestSave;
    };

    /** What the user does here makes this the tab that writes. */
    const sendAsUser = async (commandOf: () => TimerCommand): Promise<void> => {
        if (isReady() && !logbook.isWriter()) await logbook.open();
        await send(commandOf());
    };

    const recoverUnread = async () => {
        if (!isReady()) return;
        await logbook
            .recoverUnread(sessionsLeftIn)
            .catch((error: unknown) => report(error, 'repair'));
    };

    let hasLaunched = false;
    logbook.connectTimer({
        onCommand: apply,
        onLoad: (stored) => {
            timer = stored;
            refreshedDay = undefined;
            if (!hasLaunched) apply({ type: 'launch' });
            hasLaunched = true;
            if (logbook.isWriter()) {
                apply({ type: parts.isInFront() ? 'return' : 'leave' });
                save({ isProgressOnly: false });
            } else {
                apply({ type: 'tick' });
                // A tab in sight takes over from a hidden one, or its minutes would count as time away.
                if (parts.isInFront() && timer.isAway) void logbook.open();
            }
            parts.carryOut({ type: 'matchSignals' }, timer);
        },
    });

    return {
        view,
        open: async () => {
            await logbook.open();
            await recoverUnread();
        },
        start: (alertKey) =>
            sendAsUser(() => {
                const climb = { ...parts.planClimb(), utcOffsetMinutes: localOffsetAt(clock()) };
                return alertKey === undefined
                    ? { type: 'start', climb }
                    : { type: 'startFromAlert', climb, alertKey };
            }),
        pause: () => sendAsUser(() => ({ type: 'pause' })),
        stop: () => sendAsUser(() => ({ type: 'stop' })),
        setSubject: (name) => sendAsUser(() => ({ type: 'setSubject', name })),
        changeNews: (change) => {
            const command = { type: 'changeNews', change } as const;
            // Every tab judges finds for itself, which is no reason to take over.
            return change.type === 'judgeFinds' ? send(command) : sendAsUser(() => command);
        },
        leave: () => send({ type: 'leave' }),
        comeBack: async () => {
            await sendAsUser(() => ({ type: 'return' }));
            await recoverUnread();
        },
        tick: () => send({ type: 'tick' }),
    };
};
