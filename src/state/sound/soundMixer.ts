import type { Blend } from '@src/core/sound/bands';
import type { LayerName } from '@src/core/sound/layers';
import type { AudioOutput, SetGain } from '@src/platform/audio/audio.types';

const FADE_STEP_MS = 50;
const FADE_STEPS = 60;

export interface SoundMixerParts {
    playLoop: AudioOutput['playLoop'];
    onFailure: (error: unknown) => void;
    onHalt: () => void;
}

/** Neither call throws: what goes wrong is passed to `onFailure`. */
export interface SoundMixer {
    /** Fades to this blend. `masterGain` applies at once. */
    play: (blend: Blend, masterGain: number) => void;
    /** Stops at once and frees every player. A layer that failed is tried again afterwards. */
    silence: () => void;
}

interface Voice {
    lifetime: AbortController;
    /** Null while its file is being made. */
    setGain: SetGain | null;
    gain: number;
    /** How far it has faded in, from 0 to FADE_STEPS. */
    presence: number;
}

/** Keeps one looping player for each layer that is heard. Its timer runs only during a fade. */
export const createSoundMixer = ({ playLoop, onFailure, onHalt }: SoundMixerParts): SoundMixer => {
    const voices = new Map<LayerName, Voice>();
    const failed = new Set<LayerName>();
    let wanted: Blend = new Map();
    let master = 0;
    let nextStep: ReturnType<typeof setTimeout> | undefined;

    const drop = (layer: LayerName) => {
        const voice = voices.get(layer);
        voices.delete(layer);
        voice?.lifetime.abort();
    };

    const fail = (layer: LayerName, voice: Voice, error: unknown) => {
        onFailure(error);
        if (voices.get(layer) !== voice) return;
        failed.add(layer);
        drop(layer);
        fade();
    };

    const applyGain = (layer: LayerName, voice: Voice) => {
        // On a quarter sine, two bands that cross keep their summed power.
        const faded = Math.sin((Math.PI / 2) * (voice.presence / FADE_STEPS));
        try {
            voice.setGain?.(master * voice.gain * faded);
        } catch (error) {
            fail(layer, voice, error);
        }
    };

    const step = () => {
        // The old band stays until the new one can be heard.
        const arriving = [...voices].filter(([layer]) => wanted.has(layer));
        const isWaiting = arriving.length > 0 && arriving.every(([, voice]) => !voice.setGain);
        const moving = [...voices].filter(([layer, { setGain, presence }]) =>
            wanted.has(layer) ? setGain !== null && presence < FADE_STEPS : !isWaiting,
        );
        nextStep = moving.length > 0 ? setTimeout(step, FADE_STEP_MS) : undefined;
        for (const [layer, voice] of moving) {
            voice.presence += wanted.has(layer) ? 1 : -1;
            if (voice.presence > 0) applyGain(layer, voice);
            else drop(layer);
        }
    };

    const fade = () => {
        if (nextStep === undefined) step();
    };

    const add = async (layer: LayerName, gain: number) => {
        const voice: Voice = { lifetime: new AbortController(), setGain: null, gain, presence: 0 };
        const onError = (error: unknown) => fail(layer, voice, error);
        voices.set(layer, voice);
        try {
            voice.setGain = await playLoop(layer, {
                signal: voice.lifetime.signal,
                onError,
                onHalt,
            });
            fade();
        } catch (error) {
            onError(error);
        }
    };

    return {
        play: (blend, masterGain) => {
            wanted = blend;
            master = masterGain;
            for (const [layer, voice] of voices) {
                voice.gain = blend.get(layer) ?? voice.gain;
                if (voice.presence > 0) applyGain(layer, voice);
                else if (!blend.has(layer)) drop(layer);
            }
            for (const [layer, gain] of blend) {
                if (!voices.has(layer) && !failed.has(layer)) void add(layer, gain);
            }
            fade();
        },
        silence: () => {
            clearTimeout(nextStep);
            nextStep = undefined;
            [...voices.keys()].forEach(drop);
            failed.clear();
        },
    };
};
