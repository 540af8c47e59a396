export const SAMPLE_RATE = 22_050;

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

export interface Wav {
    bytes: Uint8Array<ArrayBuffer>;
    /** A view of the same memory, so filling it needs no encoding pass afterwards. */
    samples: Int16Array;
}

export const wavSizeOf = (sampleCount: number): number =>
    HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE;

/** A mono, 16-bit PCM file of silence. */
export const silentWav = (sampleCount: number): Wav => {
    const bytes = new Uint8Array(wavSizeOf(sampleCount));
    const header = new DataView(bytes.buffer);
    const writeTag = (at: number, tag: string) => bytes.set(new TextEncoder().encode(tag), at);

    writeTag(0, 'RIFF');
    header.setUint32(4, bytes.length - 8, true);
    writeTag(8, 'WAVEfmt ');
    header.setUint32(16, 16, true); // Length of the format chunk
    header.setUint16(20, 1, true); // PCM
    header.setUint16(22, 1, true); // Channels
    header.setUint32(24, SAMPLE_RATE, true);
    header.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
    header.setUint16(32, BYTES_PER_SAMPLE, true);
    header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
    writeTag(36, 'data');
    header.setUint32(40, bytes.length - HEADER_BYTES, true);

    return { bytes, samples: new Int16Array(bytes.buffer, HEADER_BYTES) };
};
