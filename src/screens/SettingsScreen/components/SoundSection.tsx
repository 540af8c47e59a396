import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { switchSound, useSound } from '@src/state/sound';
import { changeSetting, usePreferences } from '@src/state/usePreferences';

import { VolumeSlider } from './VolumeSlider';

export const SoundSection = () => {
    const { t } = useTranslation();
    const isOn = usePreferences((state) => state.settings.soundOn);
    const isChimeOn = usePreferences((state) => state.settings.chimeOn);
    const hasFailed = useSound((state) => state.hasFailed);
    return (
        <TitledSection title={t('sound.title')}>
            <SwitchRow
                testID="chime-switch"
                label={t('sound.chime')}
                hint={t(Platform.OS === 'web' ? 'sound.chimeBrowserHint' : 'sound.chimePhoneHint')}
                isOn={isChimeOn}
                onChange={(isChosen) => changeSetting('chimeOn', isChosen)}
            />
            <SwitchRow
                testID="sound-switch"
                label={t('sound.mountain')}
                hint={t(Platform.OS === 'web' ? 'sound.browserHint' : 'sound.phoneHint')}
                isOn={isOn}
                onChange={switchSound}
            />
            <VolumeSlider />
            {hasFailed && <ProblemBanner message={t('sound.failed')} />}
        </TitledSection>
    );
};
