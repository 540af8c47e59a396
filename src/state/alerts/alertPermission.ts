import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
    AlertHindrance,
    AlertPermission,
    Notifier,
} from '@src/platform/alerts/notifier.types';

export interface AlertStanding {
    /** Null until the system has been asked, `unknown` if it did not answer. */
    permission: AlertPermission | 'unknown' | null;
    hindrances: AlertHindrance[];
}

interface AlertPermissionParts {
    notifier: Pick<
        Notifier,
        'getPermission' | 'getHindrances' | 'requestPermission' | 'onPermissionChange'
    >;
    /** Android 13 shows its prompt only once a channel exists. */
    register: () => Promise<void>;
    onGranted: () => void;
    report: (error: unknown, place: string) => void;
}

export interface AlertPermissionService {
    view: StoreApi<AlertStanding>;
    refresh: () => Promise<void>;
    request: () => Promise<void>;
}

export const createAlertPermission = (parts: AlertPermissionParts): AlertPermissionService => {
    const { notifier } = parts;
    const view = createStore<AlertStanding>(() => ({ permission: null, hindrances: [] }));

    const orElse = <Answer>(answer: Promise<Answer>, fallback: Answer): Promise<Answer> =>
        answer.catch((error: unknown) => {
            parts.report(error, 'alertPermission');
            return fallback;
        });

    const learn = async (answer: Promise<AlertPermission>) => {
        const permission = await orElse<AlertStanding['permission']>(answer, 'unknown');
        const before = view.getState().permission;
        view.setState({ permission });
        if (permission === 'granted' && before !== null && before !== 'granted') parts.onGranted();
        const hindrances =
            permission === 'granted' ? await orElse(notifier.getHindrances(), []) : [];
        view.setState({ hindrances });
    };

    const refresh = () => learn(notifier.getPermission());
    notifier.onPermissionChange?.(() => void refresh());

    return {
        view,
        refresh,
        request: () => learn(parts.register().then(notifier.requestPermission)),
    };
};
