import { create } from 'zustand';

import { useAccount } from '@src/state/useAccount';

const useUnsavedKey = create<{ key: string | null }>(() => ({ key: null }));

export const presentNewKey = (): void => useUnsavedKey.setState({ key: useAccount.getState().key });

export const dismissNewKey = (): void => useUnsavedKey.setState({ key: null });

/** The key of an account that was just created, until its owner says that it is saved. */
export const useNewKey = (): string | null => {
    const accountKey = useAccount((account) => account.key);
    return useUnsavedKey(({ key }) => (key === accountKey ? key : null));
};
