import { useId, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** How long a tap is still taken to be aimed at what was there before. */
const GUARD_MS = 400;
/** A change this soon after a tap or a return is its result, and surprises nobody. */
const RESULT_MS = 250;
/** How far apart, in points, the two halves of a double tap can land. */
const SAME_SPOT = 32;

interface Tap {
    controlId: string;
    /** Which control it was and what it meant. The same again is a repeat, and intended. */
    purpose: string;
    /** A stray tap on it, or right after it, would cost something. */
    isGuarded: boolean;
    spot: { x: number; y: number } | null;
}

/** The user's last act: an accepted tap, or bringing the app to the front. */
let lastAct: { at: number; tap?: Tap } = { at: -Infinity };

export const noteReturnToFront = (): void => {
    lastAct = { at: Date.now() };
};

const isWithin = (duration: number, since: number): boolean => {
    const elapsed = Date.now() - since;
    // Below zero, the clock was set back.
    return elapsed >= 0 && elapsed < duration;
};

/** A press by keyboard or screen reader comes with no place, or with 0, 0. */
const spotOf = (event?: GestureResponderEvent): Tap['spot'] =>
    event?.nativeEvent.pageX ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY } : null;

const isSamePlace = (first: Tap, second: Tap): boolean =>
    first.controlId === second.controlId ||
    (first.spot !== null &&
        second.spot !== null &&
        Math.hypot(first.spot.x - second.spot.x, first.spot.y - second.spot.y) <= SAME_SPOT);

/** The second half of a double tap whose first half put something else under the finger. */
const isStraySecondTap = (second: Tap): boolean => {
    const { at, tap: first } = lastAct;
    if (!first || first.purpose === second.purpose) return false;
    return (
        (first.isGuarded || second.isGuarded) &&
        isWithin(GUARD_MS, at) &&
        isSamePlace(first, second)
    );
};

interface Surprise {
    /** True for a moment after a change that the user did not cause, until their next act. */
    isFresh: () => boolean;
    /** Counts the moment from now, unless the user caused the change. */
    begin: () => void;
}

const useSurprise = (meaning: string | undefined, appearsByItself: boolean): Surprise => {
    const shown = useRef(appearsByItself ? null : meaning);
    const change = useRef({ at: -Infinity, after: lastAct });
    const begin = () => {
        if (!isWithin(RESULT_MS, lastAct.at)) change.current = { at: Date.now(), after: lastAct };
    };

    useLayoutEffect(() => {
        if (shown.current !== meaning) begin();
        shown.current = meaning;
    }, [meaning]);

    return {
        isFresh: () => change.current.after === lastAct && isWithin(GUARD_MS, change.current.at),
        begin,
    };
};

/** Either makes a control guarded. Between two plain ones, as in moving about, every tap counts. */
export interface TapGuardOptions {
    /** For a control that does different things at different times: which one it does now. */
    meaning?: string;
    /** It comes up with no tap, perhaps under a finger that is on its way to something else. */
    appearsByItself?: boolean;
}

/** Press handlers that ignore a tap aimed at what was in this place a moment ago. */
export const useTapGuard = (
    name: string,
    onPress: () => void,
    { meaning, appearsByItself = false }: TapGuardOptions,
) => {
    const controlId = useId();
    const surprise = useSurprise(meaning, appearsByItself);
    const isGuarded = meaning !== undefined || appearsByItself;
    const meaningAtTouch = useRef(meaning);

    return {
        onPressIn: () => {
            meaningAtTouch.current = meaning;
        },
        // A finger that stayed down through the change, however long, was aimed at the old meaning.
        onPressOut: () => {
            if (meaningAtTouch.current !== meaning) surprise.begin();
        },
        onPress: (event?: GestureResponderEvent) => {
            const tap = {
                controlId,
                purpose: `${name} ${meaning}`,
                isGuarded,
                spot: spotOf(event),
            };
            if (surprise.isFresh() || isStraySecondTap(tap)) return;
            const act = { at: Date.now(), tap };
            lastAct = act;
            onPress();
            // A second tap waits while a slow phone draws the first one's result, so count from then.
            void Promise.resolve().then(() => (act.at = Date.now()));
        },
    };
};
