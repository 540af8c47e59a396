import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AltitudeText } from '@src/components/ui/AltitudeText';
import { Glyph } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatAltitude } from '@src/core/format';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

interface StandingProps {
    /** "12 of 55 found", once it is known. */
    progress: string;
    altitudeM: number;
    onPress: () => void;
}

/** How far the user has come. A tap leads back to their marker. */
export const Standing = ({ progress, altitudeM, onPress }: StandingProps) => {
    const { t } = useTranslation();
    const here = t('guide.youAreAt', { altitude: formatAltitude(altitudeM) });
    return (
        <Tappable
            testID="show-marker"
            label={[progress, here, t('guide.showMarker')].join(t('guide.separator'))}
            onPress={onPress}
            style={styles.standing}
        >
            <ThemedText testID="found-count" kind="label" maxFontSizeMultiplier={1.2}>
                {progress}
            </ThemedText>
            <View style={styles.here}>
                <Glyph name="locate" size={14} colour={usePalette().text.accent} />
                <AltitudeText
                    kind="note"
                    ink="accent"
                    maxFontSizeMultiplier={1.2}
                    style={styles.altitude}
                >
                    {here}
                </AltitudeText>
            </View>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    standing: { maxWidth: '60%', alignItems: 'flex-end', justifyContent: 'center' },
    altitude: { flexShrink: 1, textAlign: 'right' },
    here: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
