import { useTranslation } from 'react-i18next';

import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export const AdMark = () => {
    const { t } = useTranslation();
    return (
        <ThemedText kind="label" ink="muted" maxFontSizeMultiplier={1.3} style={useSheet().mark}>
            {t('ads.mark')}
        </ThemedText>
    );
};

const useSheet = themedSheet((palette) => ({
    mark: {
        fontSize: 12,
        lineHeight: 16,
        paddingHorizontal: 6,
        borderRadius: space.xs,
        borderWidth: 1,
        borderColor: palette.text.muted,
    },
}));
