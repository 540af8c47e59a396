import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { switchSound, useSound } from '@src/state/sound';
import { usePreferences } from '@src/state/usePreferences';

import { VolumeSlider } from './VolumeSlider';

export const SoundSection = () => {
    const { t } = useTranslation();
    const isOn = usePreferences((state) => state.settings.soundOn);
    const hasFailed = useSound((state) => state.hasFailed);
    return (
        <TitledSection title={t('sound.title')}>
            <SwitchRow
                testID="sound-switch"
                label={t('sound.mountain')}
                hint={t('sound.hint')}
                isOn={isOn}
                onChange={switchSound}
            />
            <VolumeSlider />
            {hasFailed && <ProblemBanner message={t('sound.failed')} />}
        </TitledSection>
    );
};
