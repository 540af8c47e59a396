// It installs the loader that `import()` needs.
import 'expo';

import { type ComponentType, createElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { FaultScreen } from '@src/screens/FaultScreen/FaultScreen';

import type * as FirstCode from './firstScreens';
import type * as LaterCode from './laterScreens';

/**
 * Screens that a browser fetches apart from the first. A phone's bundle has them, as `bundled`.
 * Not `lazy`, which holds a screen back on a timer and never tries a failed download again.
 */
const createDownload = <Code,>(fetchCode: () => Promise<Code>, bundled: (() => Code) | false) => {
    const view = createStore<{ code?: Code; hasFailed: boolean }>(() => ({ hasFailed: false }));

    /** Never rejects. After a failure, call it again. */
    const load = async (): Promise<void> => {
        if (bundled || view.getState().code) return;
        view.setState({ hasFailed: false });
        await fetchCode().then(
            (code) => view.setState({ code }),
            () => view.setState({ hasFailed: true }),
        );
    };

    const screen = <Props extends object>(choose: (code: Code) => ComponentType<Props>) => {
        const DownloadedScreen = (props: Props) => {
            const { code = bundled ? bundled() : undefined, hasFailed } = useStore(view);
            useEffect(() => void load(), []);
            if (code) return createElement(choose(code), props);
            return hasFailed && <FaultScreen fault="unloaded" onRetry={() => void load()} />;
        };
        return DownloadedScreen;
    };

    return { load, screen };
};

/* eslint-disable @typescript-eslint/no-require-imports -- an import would put them in a browser's first download */

export const firstDownload = createDownload(
    () => import('./firstScreens'),
    Platform.OS !== 'web' && (() => require('./firstScreens') as typeof FirstCode),
);

export const laterDownload = createDownload(
    () => import('./laterScreens'),
    Platform.OS !== 'web' && (() => require('./laterScreens') as typeof LaterCode),
);
