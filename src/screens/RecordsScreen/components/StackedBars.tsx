import { Text, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Tappable } from '@src/components/ui/Tappable';
import type { Bar } from '@src/core/records/periodFigures';
import { space, TOUCH_TARGET } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { colourOfTint } from '@src/theme/subjectTints';
import { themedSheet } from '@src/theme/themedSheet';

import { useColumns } from '../hooks/useColumns';
import { Plot, useChartLabelStyle } from './Plot';

export interface LabelledBar extends Bar {
    label: string;
    /** What a screen reader says. */
    name: string;
    isNow: boolean;
    isChosen: boolean;
    isDisabled: boolean;
    testID: string;
}

interface BarsProps {
    bars: LabelledBar[];
    onPress: (bar: LabelledBar) => void;
}

/** A single short climb should not fill the chart. */
const LEAST_SCALE_MINUTES = 60;
const BAR_SHARE = 0.6;
const WIDEST_BAR = 44;
const MOST_IN_A_NARROW_ROW = 7;
const VALUE_HEIGHT = 22;
const LABEL_HEIGHT = 26;

/** `2:05` */
const hoursText = (minutes: number) =>
    `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

const BarRow = ({
    bars,
    height,
    scale,
    onPress,
}: BarsProps & { height: number; scale: number }) => {
    const styles = useSheet();
    const palette = usePalette();
    const { cardRoom } = useColumns();
    const plainStyle = useChartLabelStyle();
    const strongStyle = { ...plainStyle, color: palette.text.main, fontWeight: '700' } as const;
    const slot = cardRoom / bars.length;
    const barWidth = Math.min(WIDEST_BAR, slot * BAR_SHARE);
    const gap = slot - barWidth;

    const stackOf = ({ parts }: Bar) => ({
        // The library needs a part even in an empty bar.
        stacks:
            parts.length === 0
                ? [{ value: 0 }]
                : parts.map((part, position) => ({
                      value: part.minutes,
                      color: colourOfTint(part.tint, palette),
                      marginBottom: position > 0 ? 1 : 0,
                  })),
    });

    return (
        <View style={{ height: VALUE_HEIGHT + height + LABEL_HEIGHT }}>
            <View style={styles.columns}>
                {bars.map((bar) => (
                    <Tappable
                        key={bar.testID}
                        testID={bar.testID}
                        label={bar.name}
                        isDisabled={bar.isDisabled}
                        onPress={() => onPress(bar)}
                        style={[styles.column, bar.isChosen && styles.chosen]}
                    >
                        {/* The library would cut the first one at its bar's left edge. */}
                        {bar.minutes > 0 && (
                            <Text
                                style={[
                                    strongStyle,
                                    styles.value,
                                    { marginBottom: (height * bar.minutes) / scale },
                                ]}
                            >
                                {hoursText(bar.minutes)}
                            </Text>
                        )}
                        <View style={styles.foot}>
                            <Text style={bar.isNow ? [strongStyle, styles.now] : plainStyle}>
                                {bar.label}
                            </Text>
                        </View>
                    </Tappable>
                ))}
            </View>
            <View style={styles.baseline} />
            {/* Not `initialSpacing`, which the library applies twice on the web. */}
            <Plot style={[styles.plot, { left: gap / 2, width: cardRoom - gap / 2 }]}>
                <BarChart
                    stackData={bars.map(stackOf)}
                    width={cardRoom - gap / 2}
                    height={height}
                    maxValue={scale}
                    yAxisExtraHeight={VALUE_HEIGHT}
                    barWidth={barWidth}
                    spacing={gap}
                    initialSpacing={0}
                    endSpacing={0}
                    yAxisLabelWidth={0}
                    yAxisThickness={0}
                    xAxisThickness={0}
                    xAxisLabelsHeight={0}
                    hideYAxisText
                    hideRules
                    disablePress
                    disableScroll
                />
            </Plot>
        </View>
    );
};

/** Each bar is a button. Twelve of them take two rows on a phone, to stay as wide as a thumb. */
export const StackedBars = ({ bars, onPress }: BarsProps) => {
    const { cardRoom, plotHeight } = useColumns();
    const isSplit = bars.length > Math.max(MOST_IN_A_NARROW_ROW, cardRoom / TOUCH_TARGET);
    const rows = isSplit ? [bars.slice(0, bars.length / 2), bars.slice(bars.length / 2)] : [bars];
    const scale = Math.max(LEAST_SCALE_MINUTES, ...bars.map(({ minutes }) => minutes));
    const height = isSplit ? Math.round(plotHeight * 0.7) : plotHeight;
    return rows.map((row, position) => (
        <BarRow key={position} bars={row} height={height} scale={scale} onPress={onPress} />
    ));
};

const useSheet = themedSheet((palette) => ({
    columns: { flex: 1, flexDirection: 'row' },
    column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', borderRadius: space.s },
    chosen: { backgroundColor: palette.well },
    value: { alignSelf: 'center', paddingBottom: space.xs },
    foot: { height: LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    now: { textDecorationLine: 'underline' },
    baseline: {
        position: 'absolute',
        left: space.s,
        right: space.s,
        bottom: LABEL_HEIGHT - 1,
        height: 1,
        backgroundColor: palette.hairline,
        pointerEvents: 'none',
    },
    plot: { position: 'absolute', top: 0 },
}));
