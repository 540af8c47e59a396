import { StyleSheet, Text, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { axisBetween } from '@src/core/records/axis';
import type { TrendPoint } from '@src/core/records/figures';
import { formatAltitude } from '@src/core/format';
import { formatDay } from '@src/i18n/dates';
import { usePalette } from '@src/theme/PaletteProvider';

import { useChartFrame } from '../hooks/useChartFrame';

interface AltitudeLineProps {
    points: TrendPoint[];
    first: TrendPoint;
    last: TrendPoint;
}

const THICKNESS = 2.5;

/** Round heights need none of the three decimals, which would crowd a narrow plot. */
const tickText = (meters: number) => formatAltitude(meters).replace(/\.?0+(?= km)/, '');

export const AltitudeLine = ({ points, first, last }: AltitudeLineProps) => {
    const colour = usePalette().text.accent;
    const axis = axisBetween(first.altitudeM, last.altitudeM);
    const { frame, labelStyle } = useChartFrame(axis, tickText);
    const middleDay = Math.round((first.day + last.day) / 2);

    return (
        <>
            <LineChart
                {...frame}
                data={points.map(({ altitudeM }) => ({ value: altitudeM - axis.floor }))}
                spacing={(frame.width - THICKNESS) / (points.length - 1)}
                xAxisLabelsHeight={0}
                color={colour}
                thickness={THICKNESS}
                hideDataPoints
                areaChart
                startFillColor={colour}
                endFillColor={colour}
                startOpacity={0.3}
                endOpacity={0.03}
            />
            {/* The library would cut each date to the width of one day. */}
            <View style={[styles.dates, { marginLeft: frame.yAxisLabelWidth }]}>
                {[first.day, middleDay, last.day].map((day) => (
                    <Text key={day} style={labelStyle}>
                        {formatDay(day, 'date')}
                    </Text>
                ))}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
