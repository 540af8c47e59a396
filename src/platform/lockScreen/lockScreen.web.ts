import { SECOND_MS } from '@src/core/calendar';
import { formatCountdown } from '@src/core/format';
import { stageAt } from '@src/core/timer/status';
import { i18n } from '@src/i18n';

import type { LockScreen, WordedStage } from './lockScreen.types';

let nextSecond: ReturnType<typeof setTimeout> | undefined;

const countDownInTitle = (stages: readonly WordedStage[]): void => {
    clearTimeout(nextSecond);
    const now = Date.now();
    const stage = stageAt(stages, now);
    if (!stage) {
        document.title = i18n.t('ui.appName');
        return;
    }
    const msLeft = stage.endsAt === null ? stage.lengthMs : stage.endsAt - now;
    const countdown = formatCountdown(Math.ceil(msLeft / SECOND_MS));
    document.title = [countdown, stage.phaseName, stage.subject].filter(Boolean).join(' · ');
    if (stage.endsAt === null) return;
    nextSecond = setTimeout(() => countDownInTitle(stages), msLeft % SECOND_MS || SECOND_MS);
};

export const lockScreen: LockScreen = {
    show: (stages) => {
        countDownInTitle(stages);
        return Promise.resolve();
    },
};
