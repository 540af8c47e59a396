import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '@src/core/settings';
import { useApp, useSettings } from '@src/hooks/useApp';

export const DisplaySection = () => {
    const { t } = useTranslation();
    const { settings } = useApp();
    const { theme, language, shouldKeepAwake } = useSettings((view) => view);
    return (
        <TitledSection title={t('settings.display.title')}>
            <ChoicePills
                testIDPrefix="theme"
                label={t('settings.display.theme')}
                choices={THEME_CHOICES}
                chosen={theme}
                nameOf={(choice) => t(`settings.display.themes.${choice}`)}
                onChoose={(choice) => settings.change('theme', choice)}
            />
            <ChoicePills
                testIDPrefix="language"
                label={t('settings.display.language')}
                choices={LANGUAGE_CHOICES}
                chosen={language}
                nameOf={(choice) => t(`settings.display.languages.${choice}`)}
                onChoose={(choice) => settings.change('language', choice)}
            />
            <SwitchRow
                testID="keep-awake"
                label={t('settings.display.keepAwake')}
                hint={t('settings.display.keepAwakeHint')}
                isOn={shouldKeepAwake}
                onChange={(isOn) => settings.change('shouldKeepAwake', isOn)}
            />
        </TitledSection>
    );
};
