import { requireOptionalNativeModule } from 'expo';

import { formatCountdown } from '@src/core/format';
import { SECOND_MS } from '@src/core/calendar';
import { skyPalette } from '@src/theme/palette';

import type * as ActivityModule from './ClimbActivity';
import type { LockScreen, WordedStage } from './lockScreen.types';

const panelOf = (stage: WordedStage): ActivityModule.ActivityPanel => ({
    headline: stage.headline,
    detail: stage.detail,
    phase: stage.phase,
    colour: skyPalette.phase[stage.phase],
    countdown:
        stage.endsAt === null
            ? formatCountdown(Math.ceil(stage.lengthMs / SECOND_MS))
            : { from: stage.endsAt - stage.lengthMs, to: stage.endsAt },
});

export const lockScreen: LockScreen = {
    show: async ([stage, nextStage]) => {
        // Expo Go lacks the module, and there the library throws as it loads.
        if (requireOptionalNativeModule('ExpoWidgets') === null) return;
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it regardless
        const { climbActivity } = require('./ClimbActivity') as typeof ActivityModule;

        // Asking the system also finds an activity that an earlier launch left behind.
        const activities = climbActivity.getInstances();
        const kept = stage && activities.pop();
        await Promise.all(activities.map((activity) => activity.end('immediate')));
        if (!stage) return;

        const props = { present: panelOf(stage), whenStale: panelOf(nextStage ?? stage) };
        const staleDate = stage.endsAt === null ? undefined : new Date(stage.endsAt);
        if (!kept) return void climbActivity.start(props, undefined, staleDate);
        await kept.update(props, staleDate);
    },
};
