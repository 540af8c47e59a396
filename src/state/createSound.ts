import { create } from 'zustand';

import type { Settings } from '@src/core/settings';
import { blendAt, gainOfVolume } from '@src/core/sound/bands';
import type { ChimeKind } from '@src/core/sound/chimes';
import type { AudioOutput } from '@src/platform/audio.types';
import type { TabTurn } from '@src/platform/tabTurn.types';

import { createSoundMixer } from './soundMixer';

const SAMPLE_MS = 5_000;

type SoundSettings = Pick<Settings, 'chimeOn' | 'soundOn' | 'volume'>;

export interface SoundParts {
    output: AudioOutput;
    readSettings: () => SoundSettings;
    changeSetting: <Name extends keyof SoundSettings>(name: Name, value: Settings[Name]) => void;
    readTimer: () => { isRunning: boolean; altitudeM: number };
    isInFront: () => boolean;
    /** Calls the listener when the settings, the timer or being in front may have changed. */
    onChange: (listener: () => void) => void;
    turn: Pick<TabTurn, 'isMine' | 'onOtherTabWrite'>;
    takeTurn: () => Promise<unknown>;
    reportError: (error: unknown, place: string) => void;
}

interface SoundState {
    /** Some of the mountain could not be played since its sound last started. */
    hasFailed: boolean;
    /** Where the slider is being held: heard, but not saved yet. */
    heldVolume: number | null;
}

/** The mountain's sound and the chimes. It follows nothing until `startSound` is called. */
export const createSound = (parts: SoundParts) => {
    const { output, readSettings, changeSetting, readTimer, turn, reportError } = parts;
    const useSound = create<SoundState>(() => ({ hasFailed: false, heldVolume: null }));

    const mixer = createSoundMixer({
        playLoop: output.playLoop,
        onFailure: (error) => {
            if (!useSound.getState().hasFailed) reportError(error, 'sound');
            useSound.setState({ hasFailed: true });
        },
        onHalt: () => changeSetting('soundOn', false),
    });

    let playing: { altitudeM: number; volume: number } | null = null;
    /** Remembered, because asking reads storage, and only another tab's write can end it. */
    let hasTurn = false;
    let sampleEnd: ReturnType<typeof setTimeout> | undefined;
    let hasPreparedChimes = false;

    const endSample = () => {
        clearTimeout(sampleEnd);
        sampleEnd = undefined;
    };

    const matchSound = () => {
        const { chimeOn, soundOn, volume: savedVolume } = readSettings();
        const { isRunning, altitudeM } = readTimer();
        if (chimeOn && isRunning && !hasPreparedChimes) {
            hasPreparedChimes = true;
            output.prepareChimes().catch((error: unknown) => reportError(error, 'chime'));
        }

        const canPlay = soundOn && (output.canPlayAway || parts.isInFront());
        if (!canPlay || isRunning) endSample();
        const isDue =
            canPlay && (isRunning ? (hasTurn ||= turn.isMine()) : sampleEnd !== undefined);
        if (!isDue) {
            if (playing) mixer.silence();
            playing = null;
            if (!soundOn && useSound.getState().hasFailed) useSound.setState({ hasFailed: false });
            return;
        }

        const volume = useSound.getState().heldVolume ?? savedVolume;
        if (playing?.altitudeM === altitudeM && playing.volume === volume) return;
        if (!playing) useSound.setState({ hasFailed: false });
        playing = { altitudeM, volume };
        mixer.play(blendAt(altitudeM), gainOfVolume(volume));
    };

    /** Lets a choice be heard for a few seconds, also while the timer stands still. */
    const playSample = () => {
        endSample();
        sampleEnd = setTimeout(() => {
            endSample();
            matchSound();
        }, SAMPLE_MS);
        matchSound();
    };

    /** Null goes back to the saved volume. */
    const holdVolume = (heldVolume: number | null) => {
        useSound.setState({ heldVolume });
        if (heldVolume === null) matchSound();
        else playSample();
    };

    return {
        useSound,
        holdVolume,
        startSound: () => {
            parts.onChange(matchSound);
            turn.onOtherTabWrite(() => {
                hasTurn = false;
                matchSound();
            });
            matchSound();
        },
        switchSound: (isOn: boolean) => {
            changeSetting('soundOn', isOn);
            if (!isOn) return;
            playSample();
            // The tab where it was asked for is the one that should play.
            void parts.takeTurn().then(matchSound);
        },
        saveVolume: (volume: number) => {
            if (volume !== readSettings().volume) {
                changeSetting('volume', volume);
                playSample();
            }
            holdVolume(null);
        },
        /** Never rejects. True only if the chime began; otherwise it is not heard later either. */
        playChime: async (kind: ChimeKind): Promise<boolean> => {
            try {
                return readSettings().chimeOn && (await output.playChime(kind));
            } catch (error) {
                reportError(error, 'chime');
                return false;
            }
        },
    };
};
