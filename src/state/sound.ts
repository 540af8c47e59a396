import { AppState } from 'react-native';

import { altitudeOf, isRunning } from '@src/core/timer/readout';
import { audioOutput } from '@src/platform/audio';
import { reportError } from '@src/platform/crashReports';
import { tabTurn } from '@src/platform/tabTurn';

import { createSound } from './createSound';
import { engine, isInFront } from './engine';
import { changeSetting, usePreferences } from './usePreferences';

export const { useSound, startSound, switchSound, holdVolume, saveVolume, playChime } = createSound(
    {
        output: audioOutput,
        readSettings: () => usePreferences.getState().settings,
        changeSetting,
        readTimer: () => {
            const { timer } = engine.view.getState();
            return { isRunning: isRunning(timer), altitudeM: altitudeOf(timer) };
        },
        isInFront: () => isInFront(),
        onChange: (listener) => {
            usePreferences.subscribe(listener);
            engine.view.subscribe(listener);
            AppState.addEventListener('change', listener);
        },
        turn: tabTurn,
        takeTurn: () => engine.takeTurn(),
        reportError,
    },
);
