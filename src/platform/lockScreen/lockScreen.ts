// Android. iOS and the web have twins.
import * as Notifications from 'expo-notifications';

import { ALERT_KINDS, type AlertKind } from '@src/core/timer/alerts';
import { stageAt } from '@src/core/timer/status';
import { i18n } from '@src/i18n';

import type { LockScreen, WordedStage } from './lockScreen.types';

const CHANNEL_ID = 'status';

/** Under the id of the alert that ends it, which then takes its place with no code running. */
const idOf = ({ phase }: WordedStage): AlertKind =>
    phase === 'resting' ? 'rest-end' : 'climb-end';

const post = async (stage: WordedStage): Promise<void> => {
    // Without its own channel the status would go to one that sounds, so a failure ends here.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('alertChannels.status.name'),
        description: i18n.t('alertChannels.status.description'),
        // Many phones keep a channel of lower importance off the lock screen.
        importance: Notifications.AndroidImportance.DEFAULT,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        sound: null,
        enableVibrate: false,
        showBadge: false,
    });
    await Notifications.scheduleNotificationAsync({
        identifier: idOf(stage),
        content: {
            title: stage.headline,
            body: stage.detail,
            data: { isStatus: true },
            sound: false,
            sticky: true,
            autoDismiss: false,
        },
        // This shows at once, and leaves the alarm that is pending under the same id alone.
        trigger: { channelId: CHANNEL_ID },
    });
};

export const lockScreen: LockScreen = {
    show: async (stages) => {
        const stage = stageAt(stages, Date.now());
        for (const id of ALERT_KINDS) {
            if (!stage || id !== idOf(stage)) await Notifications.dismissNotificationAsync(id);
        }
        if (stage) await post(stage);
    },
};
