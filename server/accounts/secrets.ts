import { createHash, randomBytes, randomInt } from 'node:crypto';

import { groupKey, KEY_ALPHABET, KEY_LENGTH } from '@src/core/climberKey';

const drawKeyCharacter = () => KEY_ALPHABET.charAt(randomInt(KEY_ALPHABET.length));

export const drawKey = (): string =>
    groupKey(Array.from({ length: KEY_LENGTH }, drawKeyCharacter).join(''));

export const drawToken = (): string => randomBytes(32).toString('base64url');

/** Keys and tokens are random and too long to guess, so they need no salt or slow hash. */
export const hashOfSecret = (secret: string): string =>
    createHash('sha256').update(secret).digest('hex');
