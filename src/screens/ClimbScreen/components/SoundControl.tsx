import { useTranslation } from 'react-i18next';

import { useApp, useSettings, useSound } from '@src/hooks/useApp';

import { RoundControl } from './RoundControl';

export const SoundControl = () => {
    const { t } = useTranslation();
    const { switchSound } = useApp().sound;
    const isOn = useSettings((state) => state.soundOn);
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
