import { useState } from 'react';

import { askStore, type StoreRequest } from '@src/state/purchases';

export type StoreOutcome =
    | { kind: 'bought' | 'restored' | 'nothingToRestore' }
    | { kind: 'buyFailed' | 'restoreFailed'; detail: string };

const outcomeOf = async (request: StoreRequest): Promise<StoreOutcome | null> => {
    try {
        const isOwned = await askStore(request);
        if (request === 'restore') return { kind: isOwned ? 'restored' : 'nothingToRestore' };
        // Cancelling is no error, and needs no comment.
        return isOwned ? { kind: 'bought' } : null;
    } catch (error) {
        return { kind: `${request}Failed`, detail: error instanceof Error ? error.message : '' };
    }
};

export const useStoreRequest = () => {
    const [{ pending, outcome }, setProgress] = useState<{
        pending?: StoreRequest;
        outcome?: StoreOutcome | null;
    }>({});

    const send = (request: StoreRequest) => {
        setProgress({ pending: request });
        void outcomeOf(request).then((result) => setProgress({ outcome: result }));
    };

    return { pending, outcome, send };
};
