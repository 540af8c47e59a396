import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { type Key, page } from '@src/platform/page/page';

const useKey = (key: Key, onPress: (() => void) | undefined): void => {
    const isWanted = useIsFocused() && onPress !== undefined;
    const press = useEffectEvent(() => onPress?.());
    useEffect(() => (isWanted ? page.claimKey(key, () => press()) : undefined), [key, isWanted]);
};

/** In a browser, Escape closes this while it is the topmost thing on the screen in front. */
export const useEscape = (onClose: (() => void) | undefined): void => useKey('Escape', onClose);

/** In a browser, Space does this unless a control has the focus or a prompt is open. */
export const useSpace = (onPress: () => void): void => useKey(' ', onPress);
