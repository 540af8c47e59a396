export type RecordKind = 'head' | 'index' | 'page';

const RECORD_KEY = /^climb\.(head|index|page)\.(\d+)$/;

/** Records are numbered so that a new one never overwrites one that is in use or unreadable. */
export const recordKey = (kind: RecordKind, number: number): string => `climb.${kind}.${number}`;

export const settingKey = (name: string): string => `climb.setting.${name}`;

export const isSettingKey = (key: string): boolean => key.startsWith(settingKey(''));

export const isRecordKey = (key: string): boolean => RECORD_KEY.test(key);

const numberOf = (key: string): number => Number(RECORD_KEY.exec(key)?.[2] ?? 0);

export const keysOfKind = (keys: readonly string[], kind: RecordKind): string[] =>
    keys
        .filter((key) => RECORD_KEY.exec(key)?.[1] === kind)
        .sort((left, right) => numberOf(right) - numberOf(left));

export const nextRecordNumber = (keys: readonly string[]): number =>
    keys.reduce((highest, key) => Math.max(highest, numberOf(key)), 0) + 1;

/** Settings and caches: the climber's data outside the logbook. */
export const isBesideLogbookKey = (key: string): boolean =>
    key.startsWith('climb.') && !isRecordKey(key) && !key.startsWith('climb.tab.');
