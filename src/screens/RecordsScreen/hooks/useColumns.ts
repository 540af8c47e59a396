import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centredColumn, space, WIDE_FROM, wideColumn } from '@src/theme/metrics';

const CHARTS_SHARE = 0.58;
const CARD_BORDERS = 2;

/** Worked out and not measured, so that a chart's first frame is already right. */
export const useColumns = () => {
    const { width, height } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const isWide = width >= WIDE_FROM;
    const { maxWidth } = isWide ? wideColumn : centredColumn;
    const pageWidth = Math.min(width - left - right, maxWidth) - 2 * space.l;
    const chartsWidth = isWide ? Math.round(pageWidth * CHARTS_SHARE) : pageWidth;
    return {
        isWide,
        chartsWidth,
        /** From one edge of a chart's card to the other. */
        cardRoom: chartsWidth - CARD_BORDERS,
        plotHeight: isWide && height >= 800 ? 150 : 104,
    };
};
