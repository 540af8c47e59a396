import type { GiveWay } from '@src/core/scheduling';
import { type ApiRequest, createApiRequest } from '@src/data/api/apiRequest';
import { type Haptics, haptics } from '@src/platform/alerts/haptics';
import { notifier } from '@src/platform/alerts/notifier';
import type { Notifier } from '@src/platform/alerts/notifier.types';
import { audioOutput } from '@src/platform/audio/audio';
import type { AudioOutput } from '@src/platform/audio/audio.types';
import { billing } from '@src/platform/billing/billing';
import type { Billing } from '@src/platform/billing/billing.types';
import { concealFromReports, reportError } from '@src/platform/crashReports/crashReports';
import { type AppStateSource, appState, randomId } from '@src/platform/device/device';
import { host } from '@src/platform/device/host';
import { type Files, files } from '@src/platform/files/files';
import { lockScreen } from '@src/platform/lockScreen/lockScreen';
import type { LockScreen } from '@src/platform/lockScreen/lockScreen.types';
import { type SecretStore, stores } from '@src/platform/stores/stores';
import { type Tabs, tabs } from '@src/platform/tabs/tabs';
import { CREDENTIALS_KEY } from '@src/storage/keys';
import type { KeyValueStore } from '@src/storage/keyValueStore';

/** All that the app needs from outside itself. */
export interface AppParts {
    store: KeyValueStore;
    historyStore: KeyValueStore;
    secrets: SecretStore;
    tabs: Tabs;
    appState: AppStateSource;
    clock: () => number;
    giveWay: GiveWay;
    randomId: () => string;
    request: ApiRequest;
    onOnline: (listener: () => void) => void;
    notifier: Notifier;
    lockScreen: LockScreen;
    haptics: Haptics;
    audio: AudioOutput;
    billing: Billing | null;
    files: Files;
    /** For a failure that the app caught. `place` says where. */
    report: (error: unknown, place: string) => void;
    /** Keeps these values out of every later report. */
    conceal: (...secrets: string[]) => void;
}

export const deviceParts = (): AppParts => ({
    store: stores.main,
    historyStore: stores.history,
    secrets: stores.secretUnder(CREDENTIALS_KEY),
    tabs,
    appState,
    clock: () => Date.now(),
    giveWay: host.giveWay,
    randomId,
    request: createApiRequest(host.apiAddress, (url, init) => fetch(url, init)),
    onOnline: host.onOnline,
    notifier,
    lockScreen,
    haptics,
    audio: audioOutput,
    billing,
    files,
    report: reportError,
    conceal: concealFromReports,
});
