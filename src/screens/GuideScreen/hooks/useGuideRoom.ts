import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '@src/platform/device/fontScale';
import { centredColumn, space, WIDE_FROM } from '@src/theme/metrics';

/** About what the title, controls, advert and tab bar take of the window's height. */
const FRAME_HEIGHT = { narrow: 300, wide: 180 };

/** Worked out and not measured, so that the cross-section is in place in its first frame. */
export const useGuideRoom = () => {
    const window = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const fontScale = useFontScale();
    const isWide = window.width >= WIDE_FROM;
    const safeWidth = window.width - left - right;
    const share = isWide ? safeWidth / 2 - space.xl : safeWidth;
    const frame = FRAME_HEIGHT[isWide ? 'wide' : 'narrow'];
    return {
        isWide,
        section: {
            width: Math.floor(Math.min(share, centredColumn.maxWidth)),
            viewHeight: window.height - top - bottom - frame,
            fontScale,
        },
    };
};
