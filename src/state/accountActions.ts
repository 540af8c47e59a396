import type { ConfirmSwitch } from '@src/data/account/account';
import { account } from '@src/data/account/deviceAccount';
import { queryClient } from '@src/data/queryClient';
import { deviceStore } from '@src/storage/deviceStorage';
import { isBesideLogbookKey } from '@src/storage/keys';

import { dismissAwaySummary } from './climbActions';
import { engine } from './engine';
import { useNews } from './useNews';
import { loadSettings } from './usePreferences';

/** Gives false if the climber cancels. */
export const createAccount = async (confirmSwitch: ConfirmSwitch): Promise<boolean> => {
    await engine.takeTurn();
    return account.create(confirmSwitch);
};

/** Gives false if the climber cancels. */
export const signInWithKey = async (
    typedKey: string,
    confirmSwitch: ConfirmSwitch,
): Promise<boolean> => {
    await engine.takeTurn();
    return account.signIn(typedKey, confirmSwitch);
};

export const signOut = (): Promise<void> => account.signOut();

/** Deletes the account on the server, then wipes the device. The purchase is the store's and stays. */
export const deleteAccount = async (): Promise<void> => {
    await engine.takeTurn();
    await account.remove();
    await deviceStore.multiRemove((await deviceStore.getAllKeys()).filter(isBesideLogbookKey));
    dismissAwaySummary();
    useNews.setState(useNews.getInitialState());
    await loadSettings();
    queryClient.clear();
};
