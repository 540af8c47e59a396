import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** A browser counts the clicks of a double click itself, and gives a key press none. */
const isSingleClick = (event?: GestureResponderEvent): boolean => {
    const press = event?.nativeEvent;
    return press !== undefined && 'detail' in press && Number(press.detail) < 2;
};

interface DoubleTapGuard {
    noteFirstTap: () => void;
    isSecondTap: (event?: GestureResponderEvent) => boolean;
}

/** For a button that swaps its action when pressed: spots a second tap that would undo the first. */
export const useDoubleTapGuard = (): DoubleTapGuard => {
    const firstTapAt = useRef(-Infinity);
    return {
        noteFirstTap: () => {
            firstTapAt.current = Date.now();
        },
        isSecondTap: (event) => {
            const elapsed = Date.now() - firstTapAt.current;
            // Below zero, the clock was set back.
            return elapsed >= 0 && elapsed < DOUBLE_TAP_MS && !isSingleClick(event);
        },
    };
};
