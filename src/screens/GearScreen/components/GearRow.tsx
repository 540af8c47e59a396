import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GEAR_DRAWINGS } from '@src/components/pictures/gearDrawings';
import { Picture } from '@src/components/pictures/Picture';
import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Gear, GearStanding } from '@src/core/catalogue/gear';
import { formatHeight } from '@src/core/guide/heightText';
import { space } from '@src/theme/metrics';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

const LOOKS: Record<GearStanding, { glyph: GlyphName; ink: Ink }> = {
    unlocked: { glyph: 'checkmark-circle', ink: 'success' },
    locked: { glyph: 'lock-closed-outline', ink: 'muted' },
    premium: { glyph: 'chevron-forward', ink: 'accent' },
};

interface GearRowProps {
    gear: Gear;
    standing: GearStanding;
    /** Said before its height too, so that nobody climbs to it and only then finds a price. */
    needsPurchase: boolean;
}

export const GearRow = ({ gear, standing, needsPurchase }: GearRowProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { text } = usePalette();
    const look = needsPurchase ? 'premium' : standing;
    const { glyph, ink } = LOOKS[look];
    const name = t(`gear.names.${gear.id}`);
    const line = t(`gear.lines.${gear.id}`);
    const status = t(`gear.standing.${look}`, { height: formatHeight(gear.unlockAtM) });
    const row = { testID: `gear-${standing}-${gear.id}`, style: styles.row };

    const content = (
        <>
            <Picture
                drawing={GEAR_DRAWINGS[gear.id]}
                light="day"
                size={56}
                isSilhouette={standing !== 'unlocked'}
            />
            <View style={styles.words}>
                <ThemedText kind="strong">{name}</ThemedText>
                <ThemedText kind="note">{line}</ThemedText>
                <ThemedText kind="note" ink={needsPurchase ? 'accent' : 'muted'}>
                    {status}
                </ThemedText>
            </View>
            <Glyph name={glyph} colour={text[ink]} size={20} />
        </>
    );

    return needsPurchase ? (
        <Tappable
            {...row}
            label={`${name} ${line} ${status}`}
            onPress={() => navigation.navigate('Purchase')}
        >
            {content}
        </Tappable>
    ) : (
        <View {...row} accessible>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1, gap: 2 },
});
