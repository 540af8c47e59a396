import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { Notice } from '@src/components/ui/Notice';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAlerts } from '@src/hooks/useAlerts';
import { space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

/** Shows only while alerts are off and could be on. */
export const AlertsLink = () => {
    const { t } = useTranslation();
    const { standing, ask } = useAlerts();
    const [isHelpOpen, setIsHelpOpen] = useState(false);
    // A page cannot open the browser's settings, so it says where they are.
    const needsHelp = standing === 'blockedInBrowser';
    if (standing !== 'askable' && standing !== 'blocked' && !needsHelp) return null;

    if (needsHelp && isHelpOpen) {
        return (
            <Notice
                testID="alerts-help"
                glyph="notifications-off-outline"
                message={t('permission.blockedInBrowser')}
                onDismiss={() => setIsHelpOpen(false)}
            />
        );
    }
    const label = t('permission.turnOn');
    return (
        <Tappable
            testID="turn-on-alerts"
            label={label}
            onPress={needsHelp ? () => setIsHelpOpen(true) : ask}
            style={styles.link}
        >
            <Glyph name="notifications-off-outline" size={16} colour={skyPalette.text} />
            <ThemedText kind="note" ink="onSky" maxFontSizeMultiplier={1.3} style={styles.words}>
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
