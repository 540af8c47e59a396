import { createSerialQueue } from '@src/core/serialQueue';

import { FIRST_HEAD, type Head, parseHead } from './head';
import { keysOfKind, nextRecordNumber, recordKey } from './keys';
import { type KeyValueStore, tryRead } from './keyValueStore';

export type HeadChange = (head: Head) => Head;

export interface HeadKeeper {
    /** Reads the stored head. Throws if storage does not answer at all or is from a newer version. */
    load: () => Promise<void>;
    get: () => Head;
    getKey: () => string;
    /** Changes the head in memory at once; `save` stores it. */
    change: (change: HeadChange) => void;
    save: () => Promise<void>;
    /** Stores a change, and only then makes it in memory. */
    commit: (change: HeadChange) => Promise<void>;
    isSaveFailing: () => boolean;
    subscribe: (listener: (head: Head, before: Head) => void) => void;
}

export const createHeadKeeper = (store: KeyValueStore, clock: () => number): HeadKeeper => {
    const inTurn = createSerialQueue();
    const listeners: Parameters<HeadKeeper['subscribe']>[0][] = [];
    let head = FIRST_HEAD;
    let key = '';
    /** Undefined after a failed write, which may or may not have landed. */
    let storedText: string | null | undefined = null;

    const change = (apply: HeadChange) => {
        const before = head;
        head = apply(head);
        for (const listener of listeners) listener(head, before);
    };

    const write = async (next: Head) => {
        const text = JSON.stringify(next);
        if (text === storedText) return;
        try {
            await store.setItem(key, text);
            storedText = text;
        } catch (error) {
            storedText = undefined;
            throw error;
        }
    };

    const load = async () => {
        const keys = await store.getAllKeys();
        const [newestKey] = keysOfKind(keys, 'head');
        const text = newestKey === undefined ? null : await tryRead(store, newestKey);
        const stored = parseHead(text);
        key = stored && newestKey ? newestKey : recordKey('head', nextRecordNumber(keys));
        storedText = stored ? text : null;

        const isFirstLaunch = newestKey === undefined && keysOfKind(keys, 'page').length === 0;
        if (stored || isFirstLaunch) {
            change(() => stored ?? FIRST_HEAD);
            return;
        }
        const unreadAt = text === undefined ? clock() : undefined;
        change(() => ({
            ...FIRST_HEAD,
            history: null,
            setAside: newestKey === undefined ? [] : [{ key: newestKey, unreadAt }],
            hasDamageNotice: true,
        }));
    };

    return {
        load: () => inTurn(load),
        get: () => head,
        getKey: () => key,
        change,
        save: () => inTurn(() => write(head)),
        commit: (apply) =>
            inTurn(async () => {
                await write(apply(head));
                change(apply);
            }),
        isSaveFailing: () => storedText === undefined,
        subscribe: (listener) => {
            listeners.push(listener);
        },
    };
};
