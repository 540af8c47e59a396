import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { FREE_GEAR_LIMIT_M } from '@src/core/catalogue/gear';
import { formatAltitude } from '@src/core/format';
import { corner, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';

const BENEFITS = [
    { name: 'noAds', glyph: 'eye-off-outline' },
    { name: 'noLimit', glyph: 'lock-open-outline' },
] as const;

export const PremiumBenefits = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const colour = usePalette().text.accent;
    return BENEFITS.map(({ name, glyph }) => (
        <View key={name} style={styles.row}>
            <View style={styles.disc}>
                <Glyph name={glyph} colour={colour} size={20} />
            </View>
            <View style={styles.words}>
                <ThemedText kind="strong">{t(`purchase.${name}.title`)}</ThemedText>
                <ThemedText kind="note" ink="muted">
                    {t(`purchase.${name}.detail`, { limit: formatAltitude(FREE_GEAR_LIMIT_M) })}
                </ThemedText>
            </View>
        </View>
    ));
};

const useSheet = themedSheet((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    disc: { padding: 10, borderRadius: corner.pill, backgroundColor: palette.well },
    words: { flex: 1, gap: 1 },
}));
