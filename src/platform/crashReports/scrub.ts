import { KEY_ALPHABET, KEY_LENGTH } from '@src/core/climberKey';

const MASK = '[concealed]';

// These catch what was never registered, such as a key that was typed but not accepted.
const SECRET_SHAPES = [
    new RegExp(`\\b(?:[${KEY_ALPHABET}]{4}[ -]?){${KEY_LENGTH / 4}}\\b`, 'gi'),
    /Bearer\s+\S+/gi,
];

const scrubText = (text: string, secrets: ReadonlySet<string>): string =>
    [...secrets, ...SECRET_SHAPES].reduce<string>(
        (rest, secret) => rest.replaceAll(secret, MASK),
        text,
    );

/** A copy of a report with the secrets masked in every string, however deep. */
export const scrubReport = <Report>(report: Report, secrets: ReadonlySet<string>): Report =>
    JSON.parse(JSON.stringify(report), (_name, value: unknown) =>
        typeof value === 'string' ? scrubText(value, secrets) : value,
    ) as Report;
