import { create } from 'zustand';

import { kindById, type KindId } from '@src/core/catalogue/kinds';
import type { MilestoneId } from '@src/core/catalogue/milestones';
import { logbook } from '@src/storage/deviceStorage';
import { findsOf } from '@src/storage/history/historyView';

interface News {
    /** `id` differs between two encounters of one kind. */
    encounter: { id: string; kindId: KindId; isNew: boolean } | null;
    /** Waiting to be shown, oldest first. */
    milestoneIds: MilestoneId[];
}

export const useNews = create<News>(() => ({ encounter: null, milestoneIds: [] }));

export const dismissEncounter = (): void => useNews.setState({ encounter: null });

export const dismissMilestone = (): void =>
    useNews.setState(({ milestoneIds }) => ({ milestoneIds: milestoneIds.slice(1) }));

export const queueMilestones = (crossed: MilestoneId[]): void => {
    if (crossed.length === 0) return;
    useNews.setState(({ milestoneIds }) => ({ milestoneIds: [...milestoneIds, ...crossed] }));
};

/** Shows the last of the kinds just met. */
export const showEncounter = async (kindIds: string[]): Promise<void> => {
    const kindId = kindById(kindIds.at(-1) ?? '')?.id;
    if (kindId === undefined) return;
    // Without history the card only lacks its badge.
    const finds = await logbook.read(findsOf).catch(() => undefined);
    const count = finds?.get(kindId)?.count;
    const isNew = count === kindIds.filter((id) => id === kindId).length;
    useNews.setState({ encounter: { id: `${kindId} ${count ?? 0}`, kindId, isNew } });
};
