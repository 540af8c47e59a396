import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

interface DoubleTapGuard {
    noteFirstTap: () => void;
    isSecondTap: () => boolean;
}

/** For a button that swaps its action when pressed: spots a second tap that would undo the first. */
export const useDoubleTapGuard = (): DoubleTapGuard => {
    const firstTapAt = useRef(-Infinity);
    return {
        noteFirstTap: () => {
            firstTapAt.current = Date.now();
        },
        isSecondTap: () => {
            const elapsed = Date.now() - firstTapAt.current;
            // Below zero, the clock was set back.
            return elapsed >= 0 && elapsed < DOUBLE_TAP_MS;
        },
    };
};
