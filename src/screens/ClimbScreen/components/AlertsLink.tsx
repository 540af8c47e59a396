import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

export const AlertsLink = ({ onPress }: { onPress: () => void }) => {
    const label = useTranslation().t('permission.turnOn');
    return (
        <Tappable testID="turn-on-alerts" label={label} onPress={onPress} style={styles.link}>
            <Glyph name="notifications-off-outline" size={16} colour={skyPalette.text} />
            <ThemedText kind="note" ink="onSky" style={styles.words}>
                {label}
            </ThemedText>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    link: {
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: space.l,
    },
    words: { flexShrink: 1, textDecorationLine: 'underline' },
});
