import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

import { phaseOf } from '@src/core/timer/readout';
import { useApp } from '@src/hooks/useApp';
import { i18n } from '@src/i18n';

/** Tells a screen reader of each phase change, whichever screen is in front. */
export const PhaseAnnouncer = () => {
    const { engine } = useApp();
    const [announcement, setAnnouncement] = useState('');

    useEffect(
        () =>
            engine.view.subscribe((state, previous) => {
                const phase = phaseOf(state.timer);
                if (phase === phaseOf(previous.timer)) return;
                const words = i18n.t(`climb.announce.${phase}`);
                if (Platform.OS === 'web') setAnnouncement(words);
                else AccessibilityInfo.announceForAccessibility(words);
            }),
        [engine],
    );

    if (Platform.OS !== 'web') return null;
    return (
        <Text aria-live="polite" style={styles.unseen}>
            {announcement}
        </Text>
    );
};

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
