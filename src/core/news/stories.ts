import { GEAR, type GearId, gearStanding } from '../catalogue/gear';
import { type Kind, kindById } from '../catalogue/kinds';
import { type Landmark, landmarksBetween } from '../catalogue/waymarks';
import { type Gains, isReady, isUnjudged, keyOf, type News, type NewsItem } from './news';

export interface FindStory {
    type: 'find';
    kind: Kind;
    isNew: boolean;
    heightM: number;
}

type Topic = Landmark | FindStory | { type: 'gear'; id: GearId };

/** An item of news with its entry in the catalogue. */
export type Story = Topic & { key: string; isSeen: boolean };

const topicOf = (item: NewsItem, isPremium: boolean): Topic | undefined => {
    const { heightM } = item;
    if (item.type === 'find') {
        const kind = kindById(item.kindId);
        return kind && { type: 'find', kind, isNew: item.isNew === true, heightM };
    }
    if (item.type === 'landmark') return landmarksBetween(heightM - 1, heightM)[0];
    const gear = GEAR.find(({ unlockAtM }) => unlockAtM === heightM);
    const isUnlocked = gear && gearStanding(gear, heightM, isPremium) === 'unlocked';
    return isUnlocked ? { type: 'gear', id: gear.id } : undefined;
};

const ORDER: readonly Story['type'][] = ['milestone', 'waymark', 'gear', 'kilometre', 'find'];

const rankOf = (story: Story): number =>
    story.type === 'find' && !story.isNew ? ORDER.length : ORDER.indexOf(story.type);

/** The greatest first, and otherwise as they happened. */
export const storiesOf = ({ items }: Gains, isPremium: boolean): Story[] =>
    items
        .flatMap((item) => {
            const topic = topicOf(item, isPremium);
            return topic ? { ...topic, key: keyOf(item), isSeen: item.isSeen } : [];
        })
        .sort((left, right) => rankOf(left) - rankOf(right));

const isWaiting = (item: NewsItem): boolean => !item.isSeen && !isUnjudged(item);

/** What the climb under way has yet to show. The first is on screen. */
export const waitingStories = ({ underWay, arrival }: News, isPremium: boolean): Story[] =>
    underWay === null || arrival !== null
        ? []
        : storiesOf({ ...underWay, items: underWay.items.filter(isWaiting) }, isPremium);

export const arrivalOnShow = ({ arrival }: News): Gains | null =>
    isReady(arrival) ? arrival : null;

/** One for each kind, new ones first. */
export const tallyFinds = (stories: readonly Story[]): (FindStory & { count: number })[] => {
    const finds = stories.filter((story) => story.type === 'find');
    return finds
        .filter((find) => find === finds.find(({ kind }) => kind === find.kind))
        .map((find) => ({ ...find, count: finds.filter(({ kind }) => kind === find.kind).length }));
};
