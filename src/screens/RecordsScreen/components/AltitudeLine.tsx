import { StyleSheet, Text, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { formatAltitude } from '@src/core/format';
import { axisBetween } from '@src/core/records/axis';
import type { TrendPoint } from '@src/core/records/trend';
import { formatDay } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { useColumns } from '../hooks/useColumns';
import { Plot, useChartLabelStyle } from './Plot';

interface AltitudeLineProps {
    points: TrendPoint[];
    first: TrendPoint;
    last: TrendPoint;
}

const THICKNESS = 2.5;
/** Enough for a wide system font, such as DejaVu Sans. */
const LABEL_CHARACTER_WIDTH = 8;
/** Lower than the bars, which matter more. */
const HEIGHT_SHARE = 0.75;

/** Round heights need none of the three decimals, which would crowd a narrow plot. */
const tickText = (meters: number) => formatAltitude(meters).replace(/\.?0+(?= km)/, '');

export const AltitudeLine = ({ points, first, last }: AltitudeLineProps) => {
    const { hairline, text } = usePalette();
    const { cardRoom, plotHeight } = useColumns();
    const labelStyle = useChartLabelStyle();
    const axis = axisBetween(first.altitudeM, last.altitudeM);
    const ticks = axis.ticks.map(tickText);
    const ticksWidth =
        Math.max(...ticks.map(({ length }) => length)) * LABEL_CHARACTER_WIDTH + space.s;
    const width = cardRoom - 2 * space.l - ticksWidth;
    const middleDay = Math.round((first.day + last.day) / 2);

    return (
        <Plot>
            <LineChart
                data={points.map(({ altitudeM }) => ({ value: altitudeM - axis.floor }))}
                width={width}
                height={plotHeight * HEIGHT_SHARE}
                maxValue={axis.ceiling - axis.floor}
                noOfSections={ticks.length - 1}
                yAxisLabelTexts={ticks}
                yAxisLabelWidth={ticksWidth}
                yAxisTextStyle={labelStyle}
                yAxisLabelContainerStyle={styles.tick}
                yAxisThickness={0}
                xAxisColor={text.muted}
                xAxisLabelsHeight={0}
                rulesColor={hairline}
                rulesType="solid"
                initialSpacing={0}
                endSpacing={0}
                spacing={(width - THICKNESS) / (points.length - 1)}
                color={text.accent}
                thickness={THICKNESS}
                hideDataPoints
                areaChart
                startFillColor={text.accent}
                endFillColor={text.accent}
                startOpacity={0.3}
                endOpacity={0.03}
                disableScroll
            />
            {/* The library would cut each date to the width of one day. */}
            <View style={[styles.dates, { marginLeft: ticksWidth }]}>
                {[first.day, middleDay, last.day].map((day) => (
                    <Text key={day} style={labelStyle}>
                        {formatDay(day, 'date')}
                    </Text>
                ))}
            </View>
        </Plot>
    );
};

const styles = StyleSheet.create({
    tick: { justifyContent: 'flex-end', paddingRight: 6 },
    dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
