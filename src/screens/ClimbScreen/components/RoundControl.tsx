import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import type { TapGuardOptions } from '@src/components/ui/tapGuard';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { corner } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { useClimbSizes } from '../hooks/useClimbSizes';

interface RoundControlProps extends TapGuardOptions {
    label: string;
    glyph: GlyphName;
    onPress: () => void;
    /** Makes it the large main button, in this colour. */
    mainColour?: string;
    /** Makes it a switch, which is filled while it is on. */
    isOn?: boolean;
    isDisabled?: boolean;
    testID: string;
}

export const RoundControl = ({ glyph, mainColour, isOn, ...control }: RoundControlProps) => {
    const { mainButton, sideButton } = useClimbSizes();
    const size = mainColour ? mainButton : sideButton;
    const fill = isOn ? skyPalette.text : mainColour;
    const switchProps = isOn !== undefined && ({ role: 'switch', 'aria-checked': isOn } as const);
    const disc = {
        width: size,
        height: size,
        marginVertical: (mainButton - size) / 2,
        backgroundColor: fill ?? skyPalette.button,
        // A triangle looks centred a little right of centre.
        paddingLeft: glyph === 'play' ? size * 0.06 : 0,
    };
    return (
        <Tappable {...control} {...switchProps} style={styles.control}>
            <View style={[styles.disc, disc]}>
                <Glyph
                    name={glyph}
                    size={Math.round(size * 0.42)}
                    colour={fill ? skyPalette.onPhase : skyPalette.text}
                />
            </View>
            <ThemedText kind="label" ink="onSky" maxFontSizeMultiplier={1.25} isCentred>
                {control.label}
            </ThemedText>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    control: { flex: 1, alignItems: 'center', gap: 6 },
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
