import { Text } from 'react-native';
// The package's index would bring all nine charts into the bundle.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { formatCount } from '@src/core/format';
import { axisBetween } from '@src/core/records/axis';
import { usePalette } from '@src/theme/PaletteProvider';

import { useChartFrame } from '../hooks/useChartFrame';

interface MinuteBarsProps {
    bars: { label: string; minutes: number; isNow: boolean }[];
}

/** A single short climb should not fill the chart. */
const LEAST_SCALE_MINUTES = 40;
const BAR_SHARE = 0.62;
/** Labels shrink a little in less room, as for a month of six weeks on a small phone. */
const ROOMY_SLOT = 39;

export const MinuteBars = ({ bars }: MinuteBarsProps) => {
    const { text } = usePalette();
    const highest = Math.max(LEAST_SCALE_MINUTES, ...bars.map(({ minutes }) => minutes));
    const { frame, labelStyle } = useChartFrame(axisBetween(0, highest), formatCount);
    const slot = frame.width / bars.length;
    const gap = slot * (1 - BAR_SHARE);
    const plainStyle = {
        ...labelStyle,
        fontSize: labelStyle.fontSize * (slot < ROOMY_SLOT ? 0.9 : 1),
    };
    const strongStyle = { ...plainStyle, color: text.main, fontWeight: '700' } as const;
    // An empty bar, because the library applies its `initialSpacing` twice on the web.
    const margin = { value: 0, barWidth: gap / 2, spacing: 0 };

    return (
        <BarChart
            {...frame}
            data={[
                margin,
                ...bars.map(({ label, minutes, isNow }) => ({
                    value: minutes,
                    label,
                    labelTextStyle: isNow ? strongStyle : plainStyle,
                    frontColor: isNow ? text.success : text.accent,
                    topLabelComponent: () =>
                        minutes > 0 && <Text style={strongStyle}>{formatCount(minutes)}</Text>,
                })),
            ]}
            barWidth={slot - gap}
            spacing={gap}
            yAxisExtraHeight={20}
            topLabelContainerStyle={{ width: slot + gap, left: -gap }}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            disablePress
        />
    );
};
