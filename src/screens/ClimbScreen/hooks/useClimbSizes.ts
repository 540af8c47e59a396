import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { between } from '@src/theme/blend';

export interface ClimbSizes {
    altitude: number;
    dial: number;
    mainButton: number;
    sideButton: number;
    gap: number;
}

const TIGHT_HEIGHT = 568;
const ROOMY_HEIGHT = 860;

/** The big parts shrink on a short screen, and give way to large text. */
export const useClimbSizes = (): ClimbSizes => {
    const { width, height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const room = height - top - bottom - (fontScale - 1) * 160;
    const share = Math.min(1, Math.max(0, (room - TIGHT_HEIGHT) / (ROOMY_HEIGHT - TIGHT_HEIGHT)));
    const size = (tight: number, roomy: number) => Math.round(between(tight, roomy, share));
    return {
        altitude: size(38, 56),
        dial: Math.min(size(196, 284), width - 64),
        mainButton: size(60, 80),
        sideButton: size(48, 56),
        gap: size(4, 18),
    };
};
