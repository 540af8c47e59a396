import { useEffect } from 'react';
import { create } from 'zustand';

const useCoverCount = create(() => 0);

/** For a prompt or a sheet: while it is mounted, what lies beneath it is not being seen. */
export const useCoverScreen = (): void =>
    useEffect(() => {
        useCoverCount.setState((count) => count + 1);
        return () => useCoverCount.setState((count) => count - 1);
    }, []);

export const useIsScreenCovered = (): boolean => useCoverCount((count) => count > 0);
