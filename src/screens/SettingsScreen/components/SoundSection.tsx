import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useApp, useSettings, useSound } from '@src/hooks/useApp';
import { browser } from '@src/platform/device/browser';

import { VolumeSlider } from './VolumeSlider';

export const SoundSection = () => {
    const { t } = useTranslation();
    const { settings, sound } = useApp();
    const isOn = useSettings((state) => state.soundOn);
    const isChimeOn = useSettings((state) => state.chimeOn);
    const hasFailed = useSound((state) => state.hasFailed);
    return (
        <TitledSection title={t('sound.title')}>
            <SwitchRow
                testID="chime-switch"
                label={t('sound.chime')}
                hint={t(Platform.OS === 'web' ? 'sound.chimeBrowserHint' : 'sound.chimePhoneHint')}
                isOn={isChimeOn}
                onChange={(isChosen) => settings.change('chimeOn', isChosen)}
            />
            <SwitchRow
                testID="sound-switch"
                label={t('sound.mountain')}
                hint={t(Platform.OS === 'web' ? 'sound.browserHint' : 'sound.phoneHint')}
                isOn={isOn}
                onChange={sound.switchSound}
            />
            {browser.isVolumeFixed ? (
                <ThemedText testID="volume-fixed" kind="note" ink="muted">
                    {t('sound.volumeFixed')}
                </ThemedText>
            ) : (
                <VolumeSlider />
            )}
            {hasFailed && <ProblemBanner message={t('sound.failed')} />}
        </TitledSection>
    );
};
