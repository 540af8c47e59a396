import type { ReactNode } from 'react';

import { useApp } from '@src/hooks/useApp';

/** Start, Resume and Next climb, and the question that may have to come first. */
export const useStart = (): { start: () => void; prompt: ReactNode } => {
    const { engine } = useApp();
    return { start: () => void engine.start(), prompt: null };
};
