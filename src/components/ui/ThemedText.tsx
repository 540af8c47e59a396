import { Text, type TextProps } from 'react-native';

import { i18n } from '@src/i18n';
import { useScaledFont } from '@src/platform/device/fontScale';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';
import { japaneseTypeScale, MOST_FONT_SCALE, type TypeRole, typeScale } from '@src/theme/typeScale';

export interface ThemedTextProps extends TextProps {
    kind?: TypeRole;
    ink?: Ink;
    isCentred?: boolean;
}

const centred = { textAlign: 'center' } as const;

export const ThemedText = ({
    kind = 'body',
    ink = 'main',
    isCentred = false,
    style,
    maxFontSizeMultiplier,
    ...rest
}: ThemedTextProps) => {
    const palette = usePalette();
    const scale = i18n.language === 'ja' ? japaneseTypeScale : typeScale;
    const most = maxFontSizeMultiplier ?? MOST_FONT_SCALE;
    const styles = [scale[kind], { color: palette.text[ink] }, isCentred && centred, style];
    const scaledFont = useScaledFont(styles, rest.allowFontScaling === false ? 1 : most);
    return (
        <Text
            maxFontSizeMultiplier={most}
            // Keeps a Japanese sentence from leaving its last character alone on a line.
            lineBreakStrategyIOS="push-out"
            style={[styles, scaledFont]}
            {...rest}
        />
    );
};
