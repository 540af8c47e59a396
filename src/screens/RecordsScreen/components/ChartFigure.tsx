import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

interface ChartFigureProps {
    unit: string;
    /** What the chart shows, for a screen reader. */
    values: { when: string; value: string }[];
    testID: string;
}

// The library wraps its plots in buttons that do nothing, which would be stops for the keyboard.
const outOfReach = Platform.OS === 'web' ? { inert: true } : {};

export const ChartFigure = ({
    unit,
    values,
    testID,
    children,
}: PropsWithChildren<ChartFigureProps>) => {
    const { t } = useTranslation();
    const spoken = [unit, ...values.map((entry) => t('records.chartValue', entry))].join('\n');
    return (
        <View accessible role="img" aria-label={spoken} testID={testID} style={styles.figure}>
            <ThemedText kind="note" ink="muted">
                {unit}
            </ThemedText>
            <View aria-hidden style={styles.plot} {...outOfReach}>
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    figure: { gap: space.s },
    plot: { pointerEvents: 'none' },
});
