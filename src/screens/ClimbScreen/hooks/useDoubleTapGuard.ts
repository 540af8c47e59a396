import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/** For a button that swaps its action when pressed: drops a second tap that would undo the first. */
export const useDoubleTapGuard = (): ((action: () => void) => void) => {
    const last = useRef<{ action: () => void; at: number }>(null);
    return (action) => {
        const at = Date.now();
        if (last.current && last.current.action !== action) {
            const elapsed = at - last.current.at;
            // Below zero, the clock was set back.
            if (elapsed >= 0 && elapsed < DOUBLE_TAP_MS) return;
        }
        last.current = { action, at };
        action();
    };
};
