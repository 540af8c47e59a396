const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 300_000;

/**
 * Runs a job on request, never two at once, and once more if asked meanwhile. After a failure it
 * retries with backoff, jittered so that a classroom back online does not arrive all at once.
 */
export const createBackoffRunner = (
    job: () => Promise<void>,
    onFailure: (error: unknown) => void,
) => {
    let running: Promise<void> | undefined;
    let isWanted = false;
    let failures = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

    const drain = async (): Promise<void> => {
        while (isWanted) {
            isWanted = false;
            clearTimeout(retry);
            try {
                await job();
                failures = 0;
            } catch (error) {
                const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
                retry = setTimeout(() => void run(), delay * (0.5 + Math.random() / 2));
                onFailure(error);
            }
        }
        running = undefined;
    };

    const run = (): Promise<void> => {
        isWanted = true;
        // Not at once, so that all that asks in one step gets one run.
        running ??= Promise.resolve().then(drain);
        return running;
    };
    return { run, isRunning: () => running !== undefined, whenDone: async () => running };
};
