import type { RankingScope, RankingsAnswer, RidgeAnswer } from '@src/core/api';
import { altitudeOf } from '@src/core/timer/readout';
import type { TimerState } from '@src/core/timer/timerState';
import type { Ranking, RidgeLists } from '@src/data/ridge/ridgeLists';

const TOP_COUNT = 100;

export type Standings = RankingsAnswer & Pick<RidgeAnswer, 'above'>;

/** What Climb shows, unless the account is known to hold more than has reached this device. */
export const ownHeightOf = (lists: RidgeLists, timer: TimerState): number =>
    Math.max(altitudeOf(timer), lists.rankings.cumulative.own.meters);

/** The server's figure, with the minutes of the running climb that it has yet to hear of. */
export const ownMetersOf = (
    lists: RidgeLists,
    scope: RankingScope,
    timer: TimerState,
    isCurrent: boolean,
): number => {
    if (scope === 'cumulative') return ownHeightOf(lists, timer);
    const { own, run } = lists.rankings[scope];
    const session = timer.run?.session;
    // An old list may be of another day.
    if (!session || !isCurrent) return own.meters;
    const counted = run?.id === session.id ? run.creditedMinutes : 0;
    return own.meters + Math.max(0, session.creditedMinutes - counted);
};

/** A ranking with the user moved up to `meters`, past whoever is known to be below that. */
export const standingsOf = (ranking: Ranking, owner: string, meters: number): Standings => {
    const { top, own, above = null } = ranking;
    if (meters <= own.meters) return { top, own, above };

    const others = top.filter(({ displayName }) => displayName !== owner);
    const higher = others.filter((other) => other.meters > meters);
    // Below the list, only the next climber up is known.
    if (higher.length === TOP_COUNT) {
        const isReached = above !== null && above.meters <= meters;
        return {
            top,
            own: { rank: own.rank - Number(isReached), meters },
            above: isReached ? null : above,
        };
    }

    const rows = [...higher, { displayName: owner, meters }, ...others.slice(higher.length)];
    return {
        top: rows.slice(0, TOP_COUNT).map((row) => ({
            ...row,
            rank: rows.findIndex((other) => other.meters === row.meters) + 1,
        })),
        own: { rank: higher.length + 1, meters },
        above: above && above.meters > meters ? above : (higher.at(-1) ?? null),
    };
};
