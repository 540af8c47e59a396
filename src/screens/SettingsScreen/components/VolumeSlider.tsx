import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { useApp, useSettings, useSound } from '@src/hooks/useApp';

import { VolumeTrack } from './VolumeTrack';
import { FULL_PERCENT } from './VolumeTrack.types';

const percentOf = (volume: number) => Math.round(volume * FULL_PERCENT);

export const VolumeSlider = () => {
    const { t } = useTranslation();
    const { holdVolume, saveVolume } = useApp().sound;
    const saved = useSettings((state) => state.volume);
    const held = useSound((state) => state.heldVolume);

    return (
        <View>
            <View aria-hidden style={styles.heading}>
                <ThemedText kind="strong">{t('sound.volume')}</ThemedText>
                <ThemedText ink="muted">
                    {t('sound.percent', { percent: percentOf(held ?? saved) })}
                </ThemedText>
            </View>
            <VolumeTrack
                label={t('sound.volume')}
                savedPercent={percentOf(saved)}
                heldPercent={held === null ? null : percentOf(held)}
                onHold={(percent) => holdVolume(percent === null ? null : percent / FULL_PERCENT)}
                onSettle={(percent) => saveVolume(percent / FULL_PERCENT)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
