import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { App } from '@src/state/createApp';

export const AppContext = createContext<App | null>(null);

export const useApp = (): App => {
    const app = use(AppContext);
    if (app === null) throw new Error('There is no app above this component');
    return app;
};

/** Makes the hook that follows one value of a service's view. */
const viewHook = <View>(viewOf: (app: App) => StoreApi<View>) => {
    const useView = <Value>(select: (view: View) => Value): Value =>
        useStore(viewOf(useApp()), select);
    return useView;
};

export const useSettings = viewHook((app) => app.settings.view);
export const useLogbook = viewHook((app) => app.logbook.view);
export const useNews = viewHook((app) => app.news.view);
export const useSound = viewHook((app) => app.sound.view);
export const useSignals = viewHook((app) => app.signals.view);
export const useAlertPermission = viewHook((app) => app.alertPermission.view);
export const useAccount = viewHook((app) => app.account.view);
export const useSync = viewHook((app) => app.sync.view);
export const useRidge = viewHook((app) => app.ridge.view);
export const useEntitlement = viewHook((app) => app.purchases.view);
export const usePresence = viewHook((app) => app.presence);
