import { StyleSheet, type TextProps } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { Ink } from '@src/theme/palette';

/** Lettering with a fixed place in the drawing. A tap shows the same words at the user's size. */
export const ChartText = ({ style, ...rest }: TextProps & { ink?: Ink }) => (
    <ThemedText
        kind="label"
        ink="onSky"
        allowFontScaling={false}
        style={[styles.text, style]}
        {...rest}
    />
);

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 13 } });
