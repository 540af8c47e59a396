import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { Notice } from './Notice';

const useBannerQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

interface ProblemBannerProps {
    message: string;
    onDismiss?: () => void;
}

/** One problem at a time: the newest shows, and the one before returns when it is gone. */
export const ProblemBanner = (problem: ProblemBannerProps) => {
    const id = useId();
    const isNewest = useBannerQueue(({ ids }) => ids.at(-1) === id);

    useLayoutEffect(() => {
        useBannerQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () =>
            useBannerQueue.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);

    return isNewest && <Notice testID="error" tone="danger" glyph="alert-circle" {...problem} />;
};
