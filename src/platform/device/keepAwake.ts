import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let holdCount = 0;

/** Returns the release. A refusal (no Wake Lock, battery saver) only lets the screen sleep. */
const holdScreen = (): (() => void) => {
    // With a tag of its own, a late release cannot end a newer hold.
    const tag = `timer-${++holdCount}`;
    const request = activateKeepAwakeAsync(tag);
    request.catch(() => undefined);
    return () => {
        // A browser cannot release a lock that it has not granted yet.
        request.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
};

/** A browser drops the lock whenever the page is hidden, so pass false until it is in front again. */
export const useScreenAwake = (isWanted: boolean): void => {
    useEffect(() => (isWanted ? holdScreen() : undefined), [isWanted]);
};
