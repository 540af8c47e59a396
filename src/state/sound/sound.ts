import { createStore } from 'zustand/vanilla';

import { blendAt, gainOfVolume } from '@src/core/sound/bands';
import type { ChimeKind } from '@src/core/sound/chimes';
import type { AudioOutput } from '@src/platform/audio/audio.types';

import type { SettingsService } from '../settings/settings';
import { createSoundMixer } from './soundMixer';

const SAMPLE_MS = 5_000;

interface SoundParts {
    audio: AudioOutput;
    settings: Pick<SettingsService, 'view' | 'change'>;
    readTimer: () => { isRunning: boolean; altitudeM: number };
    isInFront: () => boolean;
    isWriter: () => boolean;
    becomeWriter: () => Promise<void>;
    report: (error: unknown, place: string) => void;
}

interface SoundView {
    /** Some of the mountain could not be played since its sound last started. */
    hasFailed: boolean;
    /** Where the slider is being held: heard, but not saved yet. */
    heldVolume: number | null;
}

/** The mountain's sound and the chimes. */
export const createSound = (parts: SoundParts) => {
    const { audio, settings, readTimer, report } = parts;
    const view = createStore<SoundView>(() => ({ hasFailed: false, heldVolume: null }));

    const mixer = createSoundMixer({
        playLoop: audio.playLoop,
        onFailure: (error) => {
            if (!view.getState().hasFailed) report(error, 'sound');
            view.setState({ hasFailed: true });
        },
        onHalt: () => settings.change('soundOn', false),
    });

    let playing: { altitudeM: number; volume: number } | null = null;
    /** Remembered, because asking reads storage, and only another tab's write can end it. */
    let isKnownWriter = false;
    let sampleEnd: ReturnType<typeof setTimeout> | undefined;
    let hasPreparedChimes = false;

    const endSample = () => {
        clearTimeout(sampleEnd);
        sampleEnd = undefined;
    };

    const match = () => {
        const { chimeOn, soundOn, volume: savedVolume } = settings.view.getState();
        const { isRunning, altitudeM } = readTimer();
        if (chimeOn && isRunning && !hasPreparedChimes) {
            hasPreparedChimes = true;
            audio.prepareChimes().catch((error: unknown) => report(error, 'chime'));
        }

        const canPlay = soundOn && (audio.canPlayAway || parts.isInFront());
        if (!canPlay || isRunning) endSample();
        const isDue =
            canPlay && (isRunning ? (isKnownWriter ||= parts.isWriter()) : sampleEnd !== undefined);
        if (!isDue) {
            if (playing) mixer.silence();
            playing = null;
            if (!soundOn && view.getState().hasFailed) view.setState({ hasFailed: false });
            return;
        }

        const volume = view.getState().heldVolume ?? savedVolume;
        if (playing?.altitudeM === altitudeM && playing.volume === volume) return;
        if (!playing) view.setState({ hasFailed: false });
        playing = { altitudeM, volume };
        mixer.play(blendAt(altitudeM), gainOfVolume(volume));
    };

    /** Lets a choice be heard for a few seconds, also while the timer stands still. */
    const playSample = () => {
        endSample();
        sampleEnd = setTimeout(() => {
            endSample();
            match();
        }, SAMPLE_MS);
        match();
    };

    /** Null goes back to the saved volume. */
    const holdVolume = (heldVolume: number | null) => {
        view.setState({ heldVolume });
        if (heldVolume === null) match();
        else playSample();
    };

    return {
        view,
        holdVolume,
        /** Call it when the settings, the timer or being in front may have changed. */
        match,
        /** Call it when another tab has written, and so may have taken over. */
        recheckTab: () => {
            isKnownWriter = false;
            match();
        },
        switchSound: (isOn: boolean) => {
            settings.change('soundOn', isOn);
            if (!isOn) return;
            playSample();
            // The tab where it was asked for is the one that should play.
            void parts.becomeWriter().then(match);
        },
        saveVolume: (volume: number) => {
            if (volume !== settings.view.getState().volume) {
                settings.change('volume', volume);
                playSample();
            }
            holdVolume(null);
        },
        /** Never rejects. True only if the chime began; otherwise it is not heard later either. */
        playChime: async (kind: ChimeKind): Promise<boolean> => {
            try {
                return settings.view.getState().chimeOn && (await audio.playChime(kind));
            } catch (error) {
                report(error, 'chime');
                return false;
            }
        },
    };
};
