import { createContext, use } from 'react';
import type { TextProps } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { Ink } from '@src/theme/palette';

/** As much of the user's font scale as the drawing has room for. */
export const LetterScale = createContext(1);

interface ChartTextProps extends TextProps {
    ink?: Ink;
    /** For a place that is tighter than the rest. */
    mostScale?: number;
}

/** Lettering with a fixed place in the drawing. The lists have the same words at full size. */
export const ChartText = ({ mostScale = Infinity, style, ...rest }: ChartTextProps) => {
    const scale = Math.min(use(LetterScale), mostScale);
    return (
        <ThemedText
            kind="label"
            ink="onSky"
            allowFontScaling={false}
            style={[{ fontSize: 11 * scale, lineHeight: 13 * scale }, style]}
            {...rest}
        />
    );
};
