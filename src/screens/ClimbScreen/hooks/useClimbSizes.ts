import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '@src/platform/device/fontScale';
import { between } from '@src/theme/blend';

export interface ClimbSizes {
    altitude: number;
    dial: number;
    mainButton: number;
    sideButton: number;
    gap: number;
    /** A short, wide window, where the scene stands beside the readings. */
    isSideBySide: boolean;
    /** The width of the readings' column. */
    width: number;
    /** How much fits at once: the dial and a card, the dial and the scene, or not even those. */
    room: 'roomy' | 'tight' | 'cramped';
}

const CRAMPED_HEIGHT = 500;
const TIGHT_HEIGHT = 568;
const CARD_FITS_HEIGHT = 720;
const ROOMY_HEIGHT = 860;
/** What the screen's text takes of its height again for each doubling. */
const TEXT_HEIGHT = 220;

/** The big parts shrink on a short screen, and give way to large text. */
export const useClimbSizes = (): ClimbSizes => {
    const window = useWindowDimensions();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const height = window.height - top - bottom - (useFontScale() - 1) * TEXT_HEIGHT;
    const isSideBySide = window.height < TIGHT_HEIGHT && window.width > window.height;
    const width = (window.width - left - right) / (isSideBySide ? 2 : 1);
    const share = Math.min(1, Math.max(0, (height - TIGHT_HEIGHT) / (ROOMY_HEIGHT - TIGHT_HEIGHT)));
    const size = (tight: number, roomy: number) => Math.round(between(tight, roomy, share));
    // Side by side, the controls and the scene take none of the readings' height.
    const dialRoom = height + (isSideBySide ? 160 : 0);
    return {
        altitude: size(38, 56),
        dial: Math.min(size(184, 272), width - 64),
        mainButton: size(60, 80),
        sideButton: size(48, 56),
        gap: size(4, 16),
        isSideBySide,
        width,
        room:
            dialRoom < CRAMPED_HEIGHT ? 'cramped' : dialRoom < CARD_FITS_HEIGHT ? 'tight' : 'roomy',
    };
};
