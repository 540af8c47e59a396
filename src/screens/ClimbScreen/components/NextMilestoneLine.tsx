import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { nextMilestone } from '@src/core/catalogue/milestones';
import { formatAltitude } from '@src/core/format';
import { useAltitude } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

export const NextMilestoneLine = () => {
    const { t } = useTranslation();
    const altitudeM = useAltitude();
    const next = nextMilestone(altitudeM);
    return (
        <ThemedText
            testID="next-milestone"
            kind="note"
            ink="onSky"
            maxFontSizeMultiplier={1.4}
            isCentred
            style={styles.line}
        >
            {next
                ? t('news.nextMilestone', {
                      distance: formatAltitude(next.heightM - altitudeM),
                      name: t(`milestones.${next.id}.name`),
                  })
                : t('news.pastTheMoon')}
        </ThemedText>
    );
};

const styles = StyleSheet.create({ line: { marginTop: -2, paddingHorizontal: space.m } });
