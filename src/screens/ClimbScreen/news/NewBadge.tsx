import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export const NewBadge = () => {
    const styles = useSheet();
    return (
        <View style={styles.badge}>
            <ThemedText kind="label" ink="onAccent" maxFontSizeMultiplier={1.4} style={styles.word}>
                {useTranslation().t('news.isNew')}
            </ThemedText>
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    badge: {
        paddingHorizontal: space.s,
        paddingVertical: 1,
        borderRadius: corner.pill,
        backgroundColor: palette.accent,
    },
    word: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
}));
