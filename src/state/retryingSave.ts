const RETRY_MS = 15_000;

/** Returns a save that never rejects: it reports a failure and tries again until it succeeds. */
export const createRetryingSave = (
    save: () => Promise<void>,
    report: (isFailing: boolean) => void,
): (() => Promise<void>) => {
    let retry: ReturnType<typeof setTimeout> | undefined;

    const attempt = async (): Promise<void> => {
        try {
            await save();
            clearTimeout(retry);
            report(false);
        } catch {
            clearTimeout(retry);
            retry = setTimeout(() => void attempt(), RETRY_MS);
            report(true);
        }
    };
    return attempt;
};
