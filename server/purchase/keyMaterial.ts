import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

const DER_SEQUENCE = 0x30;
const PEM_BLOCK = /-----BEGIN [^-]+-----([^-]+)-----END [^-]+-----/g;
const BASE64 = /^[A-Za-z0-9+/\s]+[=\s]*$/;

const unwrap = (bytes: Buffer): Buffer[] => {
    if (bytes[0] === DER_SEQUENCE) return [bytes];
    const text = bytes.toString().replace(/\\[rn]/g, '\n');
    const blocks = [...text.matchAll(PEM_BLOCK)];
    if (blocks.length > 0) return blocks.map(([, body = '']) => Buffer.from(body, 'base64'));
    if (BASE64.test(text)) return unwrap(Buffer.from(text, 'base64'));
    throw new Error('Neither PEM, base64 nor DER.');
};

/** The DER of each key or certificate in a setting: PEM, base64, or the path of a file. */
export const readKeyMaterial = async (setting: string): Promise<Buffer[]> => {
    // Docker's env files keep the quotes that a shell would remove.
    const value = setting.replace(/^(["'])(.*)\1$/s, '$2');
    return unwrap(existsSync(value) ? await readFile(value) : Buffer.from(value));
};
