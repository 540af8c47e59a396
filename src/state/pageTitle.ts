import { Platform } from 'react-native';

import { formatCountdown } from '@src/core/format';
import { phaseOf, secondsLeft } from '@src/core/timer/readout';
import { i18n } from '@src/i18n';
import { setPageTitle } from '@src/platform/pageTitle';

import { engine } from './engine';

const COUNTDOWN_MARK = '\u0000';

/** Shows the countdown in the browser's tab. */
export const followTimerInPageTitle = (): void => {
    if (Platform.OS !== 'web') return;
    // Translated once per phase and language, not every second.
    let template = { key: '', text: '' };

    const show = () => {
        const { timer } = engine.view.getState();
        const phase = phaseOf(timer);
        const key = `${phase} ${i18n.language}`;
        if (key !== template.key) {
            const text =
                phase === 'idle'
                    ? i18n.t('common.appName')
                    : i18n.t(`alerts.pageTitle.${phase}`, { countdown: COUNTDOWN_MARK });
            template = { key, text };
        }
        setPageTitle(template.text.replace(COUNTDOWN_MARK, formatCountdown(secondsLeft(timer))));
    };

    engine.view.subscribe(show);
    i18n.on('languageChanged', show);
    show();
};
