import { useTranslation } from 'react-i18next';

import { switchSound, useSound } from '@src/state/sound';
import { usePreferences } from '@src/state/usePreferences';

import { RoundControl } from './RoundControl';

export const SoundControl = () => {
    const { t } = useTranslation();
    const isOn = usePreferences((state) => state.settings.soundOn);
    const hasFailed = useSound((state) => state.hasFailed);
    const glyphWhenOn = hasFailed ? 'alert' : 'volume-high';
    return (
        <RoundControl
            testID="sound-toggle"
            glyph={isOn ? glyphWhenOn : 'volume-mute'}
            label={t(hasFailed ? 'sound.unavailable' : 'sound.title')}
            isOn={isOn}
            onPress={() => switchSound(!isOn)}
        />
    );
};
