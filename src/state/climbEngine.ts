import { createStore, type StoreApi } from 'zustand/vanilla';

import { localDayOf, localOffsetAt, startOfDay } from '@src/core/calendar';
import type { PlannedAlert } from '@src/core/timer/alerts';
import { altitudeOf, msUntilNextSecond } from '@src/core/timer/readout';
import type { Gains, TimerState } from '@src/core/timer/timerState';
import { type TimerCommand, type TimerEffect, transition } from '@src/core/timer/transition';
import type { TabTurn } from '@src/platform/tabTurn.types';
import { NewerDataError } from '@src/storage/head';
import { keysOfKind } from '@src/storage/keys';
import type { Logbook } from '@src/storage/logbook';

import { type ClimbView, LOADING_VIEW, viewOfHead } from './climbView';
import { createRetryingSave } from './retryingSave';

export interface ClimbEngineParts {
    logbook: Logbook;
    turn: TabTurn;
    clock: () => number;
    isInFront: () => boolean;
    matchSignals: (timer: TimerState) => void;
    signalEnd: (alert: PlannedAlert) => void;
    cuePhaseChange: () => void;
    announce: (gains: Gains, wasAway: boolean) => void;
}

export interface ClimbEngine {
    view: StoreApi<ClimbView>;
    /** Loads what is stored and catches up. Until it succeeds every command is ignored. */
    open: () => Promise<void>;
    /** Takes effect at once; the promise settles when its save has been tried. */
    send: (command: TimerCommand) => Promise<void>;
    /** Makes this the tab that writes. */
    takeTurn: () => Promise<void>;
    dismissDamageNotice: () => Promise<void>;
}

/** Timers stand still while a computer sleeps, so the date is read this often. */
const DATE_CHECK_MS = 30_000;

/** Runs the pure timer on the real clock: applies a transition, saves it, carries out its effects. */
export const createClimbEngine = (parts: ClimbEngineParts): ClimbEngine => {
    const { logbook, turn, clock } = parts;
    const view = createStore<ClimbView>(() => LOADING_VIEW);
    const isReady = () => view.getState().status === 'ready';
    let nextTick: ReturnType<typeof setTimeout> | undefined;
    let shownDay: number | undefined;

    const save = createRetryingSave(
        async () => {
            if (turn.isMine()) await logbook.save();
        },
        (isSaveFailing) => view.setState({ isSaveFailing }),
    );

    const refuseData = (error: unknown) => {
        view.setState({ status: error instanceof NewerDataError ? 'newer' : 'unavailable' });
    };

    const carryOut = (effect: TimerEffect): Promise<void> | undefined => {
        if (effect.type === 'save') return save();
        if (effect.type === 'matchSignals') parts.matchSignals(logbook.get().timer);
        // A tab out of turn only mirrors the one in use.
        if (!turn.isMine()) return;
        if (effect.type === 'signalEnd') parts.signalEnd(effect.alert);
        else if (effect.type === 'cuePhaseChange') parts.cuePhaseChange();
        else if (effect.type === 'announce') {
            if (effect.wasAway) view.setState({ awaySummary: effect.gains });
            parts.announce(effect.gains, effect.wasAway);
        }
    };

    const apply = async (command: TimerCommand): Promise<void> => {
        const { timer, effects } = transition(logbook.get().timer, command, clock());
        logbook.change((head) => ({ ...head, timer }));
        await Promise.all(effects.flatMap((effect) => carryOut(effect) ?? []));
    };

    const arrive = async (): Promise<void> => {
        const commands: TimerCommand[] = [{ type: 'launch' }];
        if (parts.isInFront()) commands.push({ type: 'return' });
        await Promise.all([...commands.map(apply), save()]);
    };

    const takeTurn = async (): Promise<void> => {
        if (turn.isMine() || !isReady()) return;
        try {
            await logbook.takeTurn();
        } catch (error) {
            refuseData(error);
            return;
        }
        const arrival = apply({ type: parts.isInFront() ? 'return' : 'leave' });
        parts.matchSignals(logbook.get().timer);
        await arrival;
    };

    const send = async (command: TimerCommand): Promise<void> => {
        const isUse = command.type !== 'tick' && command.type !== 'leave';
        if (isUse && !turn.isMine()) await takeTurn();
        if (!isReady()) return;
        await apply(command);
        if (command.type === 'return') await logbook.recoverUnread().catch(save);
    };

    logbook.subscribe((head, before) => {
        const now = clock();
        const day = localDayOf(now);
        view.setState((shown) => viewOfHead(shown, head, day));
        if (day !== shownDay) logbook.refreshToday().catch(() => undefined);
        shownDay = day;

        // History from elsewhere can raise or end the run, and no transition sees that.
        const isFromElsewhere = head.timer.run?.seenAt === before.timer.run?.seenAt;
        const hasRisen = isFromElsewhere && altitudeOf(head.timer) !== altitudeOf(before.timer);
        const hasEndedEarly =
            head.timer.run === null && (before.timer.run?.phaseEndsAt ?? Infinity) > now;
        if (before.timer.run && (hasRisen || hasEndedEarly)) parts.matchSignals(head.timer);

        // With the countdown still, the only change to wait for is the date.
        const untilMidnight = startOfDay(day + 1, localOffsetAt(now)) - now;
        clearTimeout(nextTick);
        nextTick = setTimeout(
            () => void send({ type: 'tick' }),
            msUntilNextSecond(head.timer) ?? Math.min(untilMidnight, DATE_CHECK_MS),
        );
    });

    turn.onOtherTabWrite((key) => {
        if (!isReady()) return;
        if (!turn.isMine()) parts.matchSignals(logbook.get().timer);
        if (turn.isMine() || keysOfKind([key], 'head').length === 0) return;
        logbook.load().then(() => {
            parts.matchSignals(logbook.get().timer);
            // A tab in sight takes over from a hidden one, or its minutes would count as time away.
            const isOnlyOneInSight = parts.isInFront() && logbook.get().timer.away !== null;
            return send({ type: isOnlyOneInSight ? 'return' : 'tick' });
        }, refuseData);
    });
    turn.onOtherTabClose(() => void takeTurn());

    return {
        view,
        send,
        takeTurn,
        open: async () => {
            try {
                await logbook.takeTurn();
            } catch (error) {
                refuseData(error);
                return;
            }
            // A damaged head knows no height until this save has rebuilt history.
            if (logbook.get().history === null) await save();
            const arrival = arrive();
            view.setState({ status: 'ready' });
            await arrival;
            await logbook.recoverUnread().catch(save);
        },
        dismissDamageNotice: async () => {
            await takeTurn();
            logbook.change((head) => ({ ...head, hasDamageNotice: false }));
            await save();
        },
    };
};
