import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GearMark } from '@src/components/climber/GearMark';
import { AltitudeText, lengthOfAltitude } from '@src/components/ui/AltitudeText';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { formatAltitude } from '@src/core/format';
import { isLand, terrainAt } from '@src/core/trail/trail';
import { useAltitude } from '@src/hooks/useTimer';
import { centredColumn, space, TOUCH_TARGET } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { useClimbSizes } from '../hooks/useClimbSizes';

// Manrope's figures, separators and unit average a little under this share of the font size.
const CHARACTER_WIDTH = 0.58;
const CORNERS_WIDTH = 2 * (space.m + TOUCH_TARGET + space.xs);

/** The headline, between two corners that each hold one button. */
export const AltitudeHeader = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sizes = useClimbSizes();
    const room = Math.min(sizes.width, centredColumn.maxWidth) - CORNERS_WIDTH;
    const altitudeM = useAltitude();
    const altitude = formatAltitude(altitudeM);
    const where = isLand(terrainAt(altitudeM)) ? 'onLand' : 'aloft';
    const fontSize = Math.min(
        sizes.altitude,
        room / (lengthOfAltitude(altitude) * CHARACTER_WIDTH),
    );

    return (
        <View style={styles.row}>
            <View style={styles.corner}>
                <GlyphButton
                    testID="open-gear"
                    glyph={<GearMark size={24} colour={skyPalette.text} />}
                    ink="onSky"
                    label={t('gear.title')}
                    onPress={() => navigation.navigate('Gear')}
                />
            </View>
            <AltitudeText
                testID="altitude"
                kind="figure"
                ink="onSky"
                role="heading"
                aria-label={t(`climb.altitude.${where}`, { altitude })}
                allowFontScaling={false}
                isCentred
                style={[styles.altitude, { fontSize, lineHeight: sizes.altitude * 1.25 }]}
            >
                {altitude}
            </AltitudeText>
            <View style={styles.corner}>
                <GlyphButton
                    testID="open-settings"
                    glyph="settings-outline"
                    ink="onSky"
                    label={t('settings.title')}
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
    corner: { width: TOUCH_TARGET },
    altitude: { flex: 1, letterSpacing: -0.5 },
});
