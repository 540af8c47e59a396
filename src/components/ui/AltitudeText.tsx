import { StyleSheet } from 'react-native';

import { typeScale } from '@src/theme/typeScale';

import { ThemedText, type ThemedTextProps } from './ThemedText';

const DECIMALS_SHARE = 0.6;
const LEAST_SIZE = 11;

const split = (text: string) => text.split(/(\.\d{3} km)/);

/** How many full-size characters the text is as wide as. */
export const lengthOfAltitude = (text: string): number =>
    text.length - (split(text)[1]?.length ?? 0) * (1 - DECIMALS_SHARE);

/** A text with an altitude in it. At full size, the decimals of "90.025 km" read as thousands. */
export const AltitudeText = ({ children, ...text }: ThemedTextProps & { children: string }) => {
    const [before, decimals, after] = split(children);
    const { kind = 'body', ink, style, allowFontScaling, maxFontSizeMultiplier } = text;
    const fullSize = StyleSheet.flatten(style)?.fontSize ?? typeScale[kind].fontSize;
    const fontSize = Math.max(LEAST_SIZE, fullSize * DECIMALS_SHARE);
    return (
        <ThemedText {...text}>
            {before}
            {decimals !== undefined && (
                <ThemedText
                    {...{ kind, ink, allowFontScaling, maxFontSizeMultiplier }}
                    style={[style, { fontSize }]}
                >
                    {decimals}
                </ThemedText>
            )}
            {after}
        </ThemedText>
    );
};
