import { StyleSheet } from 'react-native';

import { typeScale } from '@src/theme/typeScale';

import { ThemedText, type ThemedTextProps } from './ThemedText';

const DECIMALS_SHARE = 0.6;
const LEAST_SIZE = 11;

const DECIMALS = /(\.\d{3} km)/g;

/** How many full-size characters the text is as wide as. */
export const lengthOfAltitude = (text: string): number =>
    text.length - (text.match(DECIMALS) ?? []).join('').length * (1 - DECIMALS_SHARE);

/** A text with altitudes in it. At full size, the decimals of "90.025 km" read as thousands. */
export const AltitudeText = ({ children, ...text }: ThemedTextProps & { children: string }) => {
    const { kind = 'body', ink, style, allowFontScaling, maxFontSizeMultiplier } = text;
    const fullSize = StyleSheet.flatten(style)?.fontSize ?? typeScale[kind].fontSize;
    const fontSize = Math.max(LEAST_SIZE, fullSize * DECIMALS_SHARE);
    return (
        <ThemedText {...text}>
            {children.split(DECIMALS).map((part, position) =>
                position % 2 === 0 ? (
                    part
                ) : (
                    <ThemedText
                        key={position}
                        {...{ kind, ink, allowFontScaling, maxFontSizeMultiplier }}
                        style={[style, { fontSize }]}
                    >
                        {part}
                    </ThemedText>
                ),
            )}
        </ThemedText>
    );
};
