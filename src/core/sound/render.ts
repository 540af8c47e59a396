import { seededChance, smoothStep } from './chance';
import { CHIMES } from './chimes';
import { LAYERS } from './layers';
import { SAMPLE_RATE, silentWav, type Wav } from './wav';

/** Pitches and levels are worked out once a block, about every 12 ms of sound. */
const BLOCK_SAMPLES = 256;
/** A break costs a phone a whole frame, so a slice uses half of one, however much that renders. */
const SLICE_MS = 8;
const FULL_SCALE = 32_767;

const RECIPES = { ...LAYERS, ...CHIMES };

export type SoundName = keyof typeof RECIPES;

const blockCountOf = (name: SoundName): number =>
    Math.round((RECIPES[name].seconds * SAMPLE_RATE) / BLOCK_SAMPLES);

export const sampleCountOf = (name: SoundName): number => blockCountOf(name) * BLOCK_SAMPLES;

export interface Rendering extends Wav {
    /** Fills the next slice of the samples, and says whether any are left. */
    renderSlice: () => boolean;
}

export const beginRendering = (name: SoundName, clock: () => number): Rendering => {
    const recipe = RECIPES[name];
    const wav = silentWav(sampleCountOf(name));
    const instruments = recipe.instruments(seededChance(recipe.seed));
    const block = new Float32Array(BLOCK_SAMPLES);
    const edge = recipe.edgeSeconds * SAMPLE_RATE;
    const last = wav.samples.length - 1;
    let start = 0;

    const renderBlock = (samples: Int16Array, first: number) => {
        block.fill(0);
        for (const instrument of instruments) instrument(block, first);
        for (let index = 0; index < BLOCK_SAMPLES; index += 1) {
            const at = first + index;
            const fromEnd = at < last - at ? at : last - at;
            const scale = fromEnd < edge ? FULL_SCALE * smoothStep(fromEnd / edge) : FULL_SCALE;
            samples[at] = (block[index] ?? 0) * scale;
        }
    };

    const renderSlice = () => {
        const breakAt = clock() + SLICE_MS;
        while (start < last) {
            renderBlock(wav.samples, start);
            start += BLOCK_SAMPLES;
            if (clock() >= breakAt) break;
        }
        return start < last;
    };

    return { ...wav, renderSlice };
};
