import { Platform } from 'react-native';

import { sumOf } from '@src/core/sumOf';
import { deadlineOf } from '@src/core/timer/readout';
import { account } from '@src/data/account/deviceAccount';
import { queryClient } from '@src/data/queryClient';
import { createSync } from '@src/data/sync/sync';
import { reportError } from '@src/platform/crashReports';
import { SECRET_KEY } from '@src/platform/secrets.types';
import { tabTurn } from '@src/platform/tabTurn';
import { logbook } from '@src/storage/deviceStorage';

import { useAccount } from './useAccount';

const refreshRidge = () => void queryClient.invalidateQueries({ queryKey: ['ridge'] });

const sync = createSync({
    account,
    logbook,
    canSync: tabTurn.isMine,
    onSynced: refreshRidge,
    report: (error) => {
        console.warn('Sync:', error);
        reportError(error, 'sync');
    },
});

export const syncSoon = (): void => void sync();

const countWaiting = async (): Promise<void> => {
    if (!account.credentials.getState()?.token) return;
    const before = useAccount.getState().waitingCount;
    const waitingCount = await logbook
        .read(({ index }) => sumOf(index.pages, ({ queued }) => queued))
        .catch(() => before);
    useAccount.setState({ waitingCount });
    if (waitingCount > 0) syncSoon();
};

/** Syncs at sign-in, at every change of phase, and whenever history gains a queued row. */
export const startSync = (): void => {
    account.credentials.subscribe((credentials, before) => {
        if (credentials?.token === before?.token) return;
        refreshRidge();
        syncSoon();
        void countWaiting();
    });
    logbook.subscribe((head, before) => {
        if (deadlineOf(head.timer) !== deadlineOf(before.timer)) syncSoon();
        if (head.history?.indexKey !== before.history?.indexKey) void countWaiting();
    });
    tabTurn.onOtherTabWrite((key) => {
        if (key === SECRET_KEY) void account.load();
    });
    if (Platform.OS === 'web') window.addEventListener('online', syncSoon);
    void account.load();
};
