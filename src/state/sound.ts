import { AppState } from 'react-native';
import { create } from 'zustand';

import { blendAt, gainOfVolume } from '@src/core/sound/bands';
import { altitudeOf, isRunning } from '@src/core/timer/readout';
import { playLoop } from '@src/platform/audio';
import { reportError } from '@src/platform/crashReports';
import { tabTurn } from '@src/platform/tabTurn';

import { engine, isInFront } from './engine';
import { createSoundMixer } from './soundMixer';
import { changeSetting, usePreferences } from './usePreferences';

interface SoundState {
    /** Something could not be played since the sound last started. */
    hasFailed: boolean;
    /** Where the slider is being held: heard, but not saved yet. */
    heldVolume: number | null;
}

export const useSound = create<SoundState>(() => ({ hasFailed: false, heldVolume: null }));

const mixer = createSoundMixer({
    playLoop,
    onFailure: (error) => {
        if (!useSound.getState().hasFailed) reportError(error, 'sound');
        useSound.setState({ hasFailed: true });
    },
});

let playing: { altitudeM: number; volume: number } | null = null;
/** Remembered, because asking reads storage, and only another tab's write can end it. */
let hasTurn = false;
let stopFollowingTimer: (() => void) | null = null;

const matchSound = (): void => {
    const { settings } = usePreferences.getState();
    const { timer } = engine.view.getState();
    const isDue = settings.soundOn && isRunning(timer) && isInFront();
    if (!isDue || !(hasTurn ||= tabTurn.isMine())) {
        if (playing) mixer.silence();
        playing = null;
        return;
    }

    const altitudeM = altitudeOf(timer);
    const volume = useSound.getState().heldVolume ?? settings.volume;
    if (playing?.altitudeM === altitudeM && playing.volume === volume) return;
    if (!playing) useSound.setState({ hasFailed: false });
    playing = { altitudeM, volume };
    mixer.play(blendAt(altitudeM), gainOfVolume(volume));
};

const followSettings = (): void => {
    stopFollowingTimer?.();
    const { soundOn } = usePreferences.getState().settings;
    stopFollowingTimer = soundOn ? engine.view.subscribe(matchSound) : null;
    matchSound();
    if (!soundOn) useSound.setState({ hasFailed: false });
};

/** Plays the mountain while the sound is on and the timer runs with the app in front. */
export const startSound = (): void => {
    usePreferences.subscribe(followSettings);
    AppState.addEventListener('change', matchSound);
    tabTurn.onOtherTabWrite(() => {
        hasTurn = false;
        matchSound();
    });
    followSettings();
};

export const switchSound = (isOn: boolean): void => {
    changeSetting('soundOn', isOn);
    // The tab where it was asked for is the one that should play.
    if (isOn) void engine.takeTurn().then(matchSound);
};

export const holdVolume = (heldVolume: number): void => {
    useSound.setState({ heldVolume });
    matchSound();
};

export const saveVolume = (volume: number): void => {
    if (volume !== usePreferences.getState().settings.volume) changeSetting('volume', volume);
    useSound.setState({ heldVolume: null });
    matchSound();
};
