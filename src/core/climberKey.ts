// No 0, 1, I, L, O or U, which are misread in handwriting.
export const KEY_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 28 of these 30 characters hold 137 bits. */
export const KEY_LENGTH = 28;

const KEY_PATTERN = new RegExp(`^[${KEY_ALPHABET}]{${KEY_LENGTH}}$`);
// A Japanese keyboard turns the hyphen key into the long-vowel mark.
const SEPARATORS = /[\s_.,/\u00ad\u200b-\u2015\u2212\u3001\u3002\u30fb\u30fc-]/g;

export const groupKey = (characters: string): string => characters.replace(/.{4}(?=.)/g, '$&-');

/** The key in groups of four, as the server issues it, or null if the text cannot be a key. */
export const normalizeClimberKey = (typed: string): string | null => {
    const characters = typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
    return KEY_PATTERN.test(characters) ? groupKey(characters) : null;
};
