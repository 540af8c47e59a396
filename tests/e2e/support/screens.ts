import { visitAccountScreens } from './accountScreens';
import type { AppDriver } from './driver';
import { visitGuideScreens } from './guideScreens';
import { visitRecordScreens } from './recordScreens';
import { visitTimerScreens } from './timerScreens';

/** Called on each screen with the controls that must be usable there without scrolling. */
export type Inspect = (screen: string, controlIds: string[]) => Promise<void>;

type Walk = (app: AppDriver, inspect: Inspect) => Promise<void>;

const fromClimb =
    (walk: Walk): Walk =>
    async (app, inspect) => {
        await app.open();
        await walk(app, inspect);
    };

/** Together these take a new install through every screen. A new screen belongs in one of them. */
export const WALKS = [
    { name: 'timer', walk: visitTimerScreens, goesOffline: false },
    { name: 'guide', walk: fromClimb(visitGuideScreens), goesOffline: false },
    { name: 'records', walk: fromClimb(visitRecordScreens), goesOffline: false },
    { name: 'account', walk: fromClimb(visitAccountScreens), goesOffline: true },
];
