import { Text, type TextProps } from 'react-native';

import { i18n } from '@src/i18n';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';
import { japaneseTypeScale, type TypeRole, typeScale } from '@src/theme/typeScale';

interface ThemedTextProps extends TextProps {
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
    ...rest
}: ThemedTextProps) => {
    const palette = usePalette();
    const scale = i18n.language === 'ja' ? japaneseTypeScale : typeScale;
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[scale[kind], { color: palette.text[ink] }, isCentred && centred, style]}
            {...rest}
        />
    );
};
