import { ActivityIndicator } from 'react-native';

import { corner, space } from '@src/theme/metrics';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';

import { Glyph, type GlyphName } from './Glyph';
import type { TapGuardOptions } from './tapGuard';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

const INKS = {
    primary: 'onAccent',
    secondary: 'main',
    danger: 'danger',
    quiet: 'muted',
} satisfies Record<string, Ink>;

export interface PillButtonProps extends TapGuardOptions {
    label: string;
    onPress: () => void;
    rank?: keyof typeof INKS;
    glyph?: GlyphName;
    isBusy?: boolean;
    isDisabled?: boolean;
    testID?: string;
}

export const PillButton = ({
    rank = 'primary',
    glyph,
    isBusy = false,
    isDisabled = false,
    ...control
}: PillButtonProps) => {
    const styles = useSheet();
    const colour = usePalette().text[INKS[rank]];
    return (
        <Tappable
            {...control}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            style={[styles.pill, styles[rank]]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colour} />}
            {glyph && !isBusy && <Glyph name={glyph} colour={colour} size={20} />}
            <ThemedText kind="strong" ink={INKS[rank]} isCentred style={styles.label}>
                {control.label}
            </ThemedText>
        </Tappable>
    );
};

const useSheet = themedSheet((palette) => ({
    pill: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        paddingHorizontal: space.l,
        paddingVertical: space.s,
        borderRadius: corner.pill,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: palette.accent },
    secondary: { backgroundColor: palette.well },
    danger: { backgroundColor: palette.dangerSurface },
    quiet: {},
}));
