import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Axis } from '@src/core/records/axis';
import { centredColumn, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

const PLOT_HEIGHT = 112;
const LABEL_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 7;
/** The page's padding, the card's and its border, on both sides. */
const SURROUND = 2 * (space.l + space.l + 1);

/** The size, axes and rules that every chart shares. Values are drawn from the axis's floor. */
export const useChartFrame = (axis: Axis, formatTick: (value: number) => string) => {
    const { hairline, text } = usePalette();
    // Worked out and not measured, so that the first frame is already right.
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const cardWidth = Math.min(windowWidth - left - right, centredColumn.maxWidth) - SURROUND;

    const yAxisLabelTexts = axis.ticks.map(formatTick);
    const longest = Math.max(...yAxisLabelTexts.map(({ length }) => length));
    const yAxisLabelWidth = longest * LABEL_CHARACTER_WIDTH + space.s;
    // The plot cannot grow with the text. Its values are also in the card and read aloud.
    const labelStyle = { color: text.muted, fontSize: LABEL_SIZE / fontScale };

    return {
        labelStyle,
        frame: {
            width: cardWidth - yAxisLabelWidth,
            height: PLOT_HEIGHT,
            maxValue: axis.ceiling - axis.floor,
            noOfSections: axis.ticks.length - 1,
            yAxisLabelTexts,
            yAxisLabelWidth,
            yAxisTextStyle: labelStyle,
            yAxisLabelContainerStyle: { justifyContent: 'flex-end', paddingRight: 6 } as const,
            yAxisThickness: 0,
            xAxisColor: text.muted,
            rulesColor: hairline,
            rulesType: 'solid',
            initialSpacing: 0,
            endSpacing: 0,
            disableScroll: true,
        },
    };
};
