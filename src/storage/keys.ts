export type RecordKind = 'head' | 'index' | 'page';

const RECORD_KEY = /^climb\.(head|index|page)\.(\d+)$/;

export const SPARE_HEAD_KEY = 'climb.head.spare';
export const CREDENTIALS_KEY = 'climb.credentials';

/** Records are numbered so that a new one never overwrites one that is in use or unreadable. */
export const recordKey = (kind: RecordKind, number: number): string => `climb.${kind}.${number}`;

export const isOfKind = (key: string, ...kinds: RecordKind[]): boolean =>
    kinds.some((kind) => RECORD_KEY.exec(key)?.[1] === kind);

const numberOf = (key: string): number => Number(RECORD_KEY.exec(key)?.[2] ?? 0);

/** Newest first. */
export const keysOfKind = (keys: readonly string[], ...kinds: RecordKind[]): string[] =>
    keys
        .filter((key) => isOfKind(key, ...kinds))
        .sort((left, right) => numberOf(right) - numberOf(left));

export const nextRecordNumber = (keys: readonly string[]): number =>
    keys.reduce((highest, key) => Math.max(highest, numberOf(key)), 0) + 1;

/** Settings and caches: the climber's data outside the logbook. */
export const isBesideLogbookKey = (key: string): boolean =>
    /^climb\.(?!(head|index|page|tab)\.)/.test(key);
