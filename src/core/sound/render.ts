import { seededChance, smoothStep } from './chance';
import { type LayerName, LAYERS } from './layers';
import { SAMPLE_RATE, silentWav, type Wav } from './wav';

/** Pitches and levels are worked out once a block, about every 12 ms of sound. */
const BLOCK_SAMPLES = 256;
/** What is rendered without a break: a fraction of a frame, also without a JIT. */
const BLOCKS_PER_SLICE = 8;
const FULL_SCALE = 32_767;

const blockCountOf = (name: LayerName): number =>
    Math.round((LAYERS[name].seconds * SAMPLE_RATE) / BLOCK_SAMPLES);

export const sampleCountOf = (name: LayerName): number => blockCountOf(name) * BLOCK_SAMPLES;

export interface Rendering extends Wav {
    /** Fills the next slice of the samples, and says whether any are left. */
    renderSlice: () => boolean;
}

export const beginRendering = (name: LayerName): Rendering => {
    const layer = LAYERS[name];
    const wav = silentWav(sampleCountOf(name));
    const instruments = layer.instruments(seededChance(layer.seed));
    const block = new Float32Array(BLOCK_SAMPLES);
    const edge = layer.edgeSeconds * SAMPLE_RATE;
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
        const end = Math.min(last, start + BLOCKS_PER_SLICE * BLOCK_SAMPLES);
        for (; start < end; start += BLOCK_SAMPLES) renderBlock(wav.samples, start);
        return start < last;
    };

    return { ...wav, renderSlice };
};
