import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { type KeyDownEvent, Platform, StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { holdVolume, saveVolume, useSound } from '@src/state/sound';
import { usePreferences } from '@src/state/usePreferences';
import { TOUCH_TARGET } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

const FULL = 100;
const STEP = 5;

const KEY_MOVES: Record<string, number> = {
    ArrowRight: STEP,
    ArrowUp: STEP,
    ArrowLeft: -STEP,
    ArrowDown: -STEP,
    End: FULL,
    Home: -FULL,
};

const hold = (percent: number) => holdVolume(percent / FULL);
const settle = (percent: number) => saveVolume(percent / FULL);

/** A screen reader changes the value without a drag, so no end of one will follow. */
const follow = (percent: number) =>
    useSound.getState().heldVolume === null ? settle(percent) : hold(percent);

/** On the web the library draws a plain view, which has no value to read out and takes no keys. */
const webProps = (percent: number) =>
    Platform.OS === 'web' && {
        tabIndex: 0 as const,
        'aria-valuemin': 0,
        'aria-valuemax': FULL,
        'aria-valuenow': percent,
        onKeyDown: (event: KeyDownEvent) => {
            const move = KEY_MOVES[event.nativeEvent.key];
            if (move === undefined) return;
            event.preventDefault();
            settle(Math.min(FULL, Math.max(0, percent + move)));
        },
        // A drag that turns into a scroll is never reported as complete.
        onResponderTerminate: () => settle(percent),
    };

export const VolumeSlider = () => {
    const { t } = useTranslation();
    const palette = usePalette();
    const saved = usePreferences((state) => state.settings.volume);
    const held = useSound((state) => state.heldVolume);
    const percent = Math.round((held ?? saved) * FULL);

    return (
        <View>
            <View aria-hidden style={styles.heading}>
                <ThemedText kind="strong">{t('sound.volume')}</ThemedText>
                <ThemedText ink="muted">{t('sound.percent', { percent })}</ThemedText>
            </View>
            <Slider
                testID="sound-volume"
                accessibilityLabel={t('sound.volume')}
                value={Math.round(saved * FULL)}
                maximumValue={FULL}
                step={STEP}
                tapToSeek
                minimumTrackTintColor={palette.text.accent}
                maximumTrackTintColor={palette.hairline}
                thumbTintColor={palette.text.accent}
                style={styles.slider}
                onSlidingStart={hold}
                onValueChange={follow}
                onSlidingComplete={settle}
                {...webProps(percent)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', justifyContent: 'space-between' },
    slider: { height: TOUCH_TARGET },
});
