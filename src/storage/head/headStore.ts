import { createSerialQueue } from '@src/core/scheduling';

import { keysOfKind, nextRecordNumber, recordKey, SPARE_HEAD_KEY } from '../keys';
import { type KeyValueStore, tryRead } from '../keyValueStore';
import { FIRST_HEAD, type Head, parseHead } from './head';

export type HeadChange = (head: Head) => Head;

export interface HeadStore {
    /**
     * Reads the stored head, and calls `onLoaded` in the same step as it takes the old one's place.
     * Throws if storage does not answer at all or is from a newer version.
     */
    load: (onLoaded: (replaced: Head) => void) => Promise<void>;
    get: () => Head;
    getKey: () => string;
    /** Changes the head in memory at once; `save` stores it. */
    change: (change: HeadChange, options?: { isProgressOnly: boolean }) => void;
    save: () => Promise<void>;
    /** Stores a change, and only then makes it in memory and calls `onCommitted`. */
    commit: (change: HeadChange, onCommitted: () => void) => Promise<void>;
    isSaveFailing: () => boolean;
}

interface HeadStoreParts {
    store: KeyValueStore;
    clock: () => number;
    /** Tells a first launch from a head that has vanished. */
    hasPages: () => Promise<boolean>;
    report: (error: unknown, place: string) => void;
}

/**
 * Keeps the head and a spare copy, which stands in if the head is torn. The spare skips the save of
 * each minute: it holds the same deadline, so catching up brings those minutes back.
 */
export const createHeadStore = ({ store, clock, hasPages, report }: HeadStoreParts): HeadStore => {
    const inOrder = createSerialQueue();
    let head = FIRST_HEAD;
    let key = '';
    /** Undefined after a failed write, which may or may not have landed. */
    let storedText: string | null | undefined = null;
    let spareText: string | null | undefined = null;
    let isSpareDue = false;

    const writeSpare = async (text: string) => {
        spareText = undefined;
        try {
            await store.setItem(SPARE_HEAD_KEY, text);
            spareText = text;
        } catch {
            // One that had missed a pause would invent minutes, so none is better.
            await store.multiRemove([SPARE_HEAD_KEY]);
        }
    };

    const write = async (next: Head) => {
        const text = JSON.stringify(next);
        const needsSpare = (isSpareDue || spareText === undefined) && text !== spareText;
        isSpareDue = false;
        try {
            // The spare goes first, so that it is whole and current if the next write is torn.
            if (needsSpare) await writeSpare(text);
            if (text !== storedText) await store.setItem(key, text);
            storedText = text;
        } catch (error) {
            storedText = undefined;
            isSpareDue = true;
            throw error;
        }
    };

    const inPlaceOfLost = (lostKey: string | undefined, isUnread: boolean): Head => ({
        ...FIRST_HEAD,
        history: { ...FIRST_HEAD.history, needsRebuild: true },
        setAside: lostKey ? [{ key: lostKey, unreadAt: isUnread ? clock() : undefined }] : [],
        hasDamageNotice: true,
        // These climbs may be an account's, so signing in to one still asks first.
        sync: { displayName: null, cursor: null },
    });

    const load: HeadStore['load'] = async (onLoaded) => {
        const keys = await store.getAllKeys();
        const [newestKey] = keysOfKind(keys, 'head');
        const text = newestKey === undefined ? null : await tryRead(store, newestKey);
        const spare = keys.includes(SPARE_HEAD_KEY) ? await tryRead(store, SPARE_HEAD_KEY) : null;
        const newest = parseHead(text);
        const stored = newest ?? parseHead(spare);
        const isLost = !stored && (text !== null || (await hasPages()));
        if (!newest && text !== null) report(new Error('The head is damaged'), 'repair');

        const replaced = head;
        head = isLost ? inPlaceOfLost(newestKey, text === undefined) : (stored ?? FIRST_HEAD);
        key = stored && newestKey ? newestKey : recordKey('head', nextRecordNumber(keys));
        storedText = newest ? text : null;
        spareText = spare;
        isSpareDue = true;
        onLoaded(replaced);
    };

    return {
        load: (onLoaded) => inOrder(() => load(onLoaded)),
        get: () => head,
        getKey: () => key,
        change: (change, options) => {
            head = change(head);
            isSpareDue ||= !options?.isProgressOnly;
        },
        save: () => inOrder(() => write(head)),
        commit: (change, onCommitted) =>
            inOrder(async () => {
                isSpareDue = true;
                await write(change(head));
                head = change(head);
                onCommitted();
            }),
        isSaveFailing: () => storedText === undefined,
    };
};
