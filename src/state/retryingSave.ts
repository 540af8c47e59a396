const RETRY_MS = 15_000;

interface RetryingSaveParts {
    save: () => Promise<void>;
    showFailing: (isFailing: boolean) => void;
    /** Told of the first failure in a row. */
    report: (error: unknown, place: string) => void;
}

/** Returns a save that never rejects: it shows a failure and tries again until it succeeds. */
export const createRetryingSave = ({ save, showFailing, report }: RetryingSaveParts) => {
    let retry: ReturnType<typeof setTimeout> | undefined;

    const attempt = async (): Promise<void> => {
        try {
            await save();
            clearTimeout(retry);
            retry = undefined;
        } catch (error) {
            if (retry === undefined) report(error, 'save');
            clearTimeout(retry);
            retry = setTimeout(() => void attempt(), RETRY_MS);
        }
        showFailing(retry !== undefined);
    };
    return attempt;
};
