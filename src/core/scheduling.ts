export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. A job that fails does not hold up the next. */
export const createSerialQueue = (): SerialQueue => {
    let last: Promise<unknown> = Promise.resolve();
    return (job) => {
        const result = last.then(job);
        last = result.catch(() => undefined);
        return result;
    };
};

/** Lets waiting taps, ticks and frames run. */
export type GiveWay = () => Promise<void>;

/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

// Sessions take up to half a millisecond each on an old phone, where giving way costs a frame.
const SLICE_LENGTH = 200;

/** `map` for a list as long as a history, with a break after each slice. */
export const mapInSlices = async <Item, Result>(
    items: readonly Item[],
    convert: (item: Item, position: number) => Result,
    giveWay: GiveWay,
    onProgress?: OnProgress,
): Promise<Result[]> => {
    const results: Result[] = [];
    for (const [position, item] of items.entries()) {
        if (position > 0 && position % SLICE_LENGTH === 0) {
            onProgress?.(position / items.length);
            await giveWay();
        }
        results.push(convert(item, position));
    }
    return results;
};
