import { createStore, type StoreApi } from 'zustand/vanilla';

import { kindById, type KindId } from '@src/core/catalogue/kinds';
import type { MilestoneId } from '@src/core/catalogue/milestones';
import type { Finds } from '@src/core/encounters/finds';
import type { Gains, TimerState } from '@src/core/timer/timerState';

export interface NewsView {
    /** `id` differs between two encounters of one kind. */
    encounter: { id: string; kindId: KindId; isNew: boolean } | null;
    /** Waiting to be shown, oldest first. */
    milestoneIds: MilestoneId[];
    awaySummary: Gains | null;
    /** The session whose rest began with the app in front, until that rest's ad is closed. */
    adBreakSessionId: string | null;
    /** First finds whose entry in the Guide has not been opened. */
    unopenedKindIds: readonly string[];
}

const NO_NEWS: NewsView = {
    encounter: null,
    milestoneIds: [],
    awaySummary: null,
    adBreakSessionId: null,
    unopenedKindIds: [],
};

export interface News {
    view: StoreApi<NewsView>;
    announce: (gains: Gains, wasAway: boolean, timer: TimerState) => void;
    dismissEncounter: () => void;
    dismissMilestone: () => void;
    dismissAwaySummary: () => void;
    closeAdBreak: () => void;
    markOpened: (kindId: string) => void;
    clear: () => void;
}

export const createNews = (readFinds: () => Promise<Finds>): News => {
    const view = createStore(() => NO_NEWS);

    /** Shows the last of the kinds just met. */
    const showEncounter = async (kindIds: string[]): Promise<void> => {
        const kindId = kindById(kindIds.at(-1) ?? '')?.id;
        if (kindId === undefined) return;
        // Without history the card only lacks its badge.
        const finds = await readFinds().catch(() => undefined);
        const count = finds?.get(kindId)?.count;
        const isNew = count === kindIds.filter((id) => id === kindId).length;
        if (isNew)
            view.setState((news) => ({ unopenedKindIds: [...news.unopenedKindIds, kindId] }));
        view.setState({ encounter: { id: `${kindId} ${count ?? 0}`, kindId, isNew } });
    };

    return {
        view,
        announce: (gains, wasAway, { run }) => {
            if (gains.milestoneIds.length > 0) {
                view.setState((news) => ({
                    milestoneIds: [...news.milestoneIds, ...gains.milestoneIds],
                }));
            }
            // The summary tells of the newer finds.
            if (wasAway) {
                view.setState({ awaySummary: gains, encounter: null });
                return;
            }
            void showEncounter(gains.kindIds);
            if (gains.climbEndedAt !== null && run)
                view.setState({ adBreakSessionId: run.session.id });
        },
        dismissEncounter: () => view.setState({ encounter: null }),
        dismissMilestone: () =>
            view.setState((news) => ({ milestoneIds: news.milestoneIds.slice(1) })),
        dismissAwaySummary: () => view.setState({ awaySummary: null }),
        closeAdBreak: () => view.setState({ adBreakSessionId: null }),
        markOpened: (kindId) =>
            view.setState((news) => ({
                unopenedKindIds: news.unopenedKindIds.filter((id) => id !== kindId),
            })),
        clear: () => view.setState(NO_NEWS),
    };
};
