import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApp } from '@src/hooks/useApp';
import type { StoreRequest } from '@src/state/purchase/purchases';

export type StoreOutcome =
    | { kind: 'bought' | 'restored' | 'nothingToRestore' }
    | { kind: 'buyFailed' | 'restoreFailed'; detail: string };

const outcomeOf = (
    asking: UseMutationResult<boolean, Error, StoreRequest>,
): StoreOutcome | null => {
    if (asking.isError) return { kind: `${asking.variables}Failed`, detail: asking.error.message };
    if (!asking.isSuccess) return null;
    if (asking.variables === 'restore')
        return { kind: asking.data ? 'restored' : 'nothingToRestore' };
    // Cancelling is no error, and needs no comment.
    return asking.data ? { kind: 'bought' } : null;
};

export const useStoreRequest = () => {
    const asking = useMutation({ mutationFn: useApp().purchases.askStore });
    const pending = asking.isPending ? asking.variables : undefined;
    return { pending, outcome: outcomeOf(asking), send: asking.mutate };
};
