import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { nextLandmark } from '@src/core/catalogue/waymarks';
import { formatAltitude } from '@src/core/format';
import { useAltitude } from '@src/hooks/useTimer';
import { landmarkName } from '@src/i18n/names';
import { space } from '@src/theme/metrics';

export const NextLandmarkLine = () => {
    const { t } = useTranslation();
    const altitudeM = useAltitude();
    const next = nextLandmark(altitudeM);
    return (
        <ThemedText
            testID="next-milestone"
            kind="note"
            ink="onSky"
            maxFontSizeMultiplier={1.3}
            isCentred
            style={styles.line}
        >
            {t('news.toLandmark', {
                distance: formatAltitude(next.heightM - altitudeM),
                name: landmarkName(next),
            })}
        </ThemedText>
    );
};

const styles = StyleSheet.create({ line: { marginTop: -2, paddingHorizontal: space.m } });
