import { backupOfSessions } from '../../helpers/backupFiles';
import type { AppDriver } from './driver';
import { expect } from './fixtures';
import type { Inspect } from './screens';
import { minutes } from './time';

/** A session's draws follow from its random id. With this one, the fifth minute meets something. */
export const fixRandomness = (app: AppDriver) =>
    app.page.evaluate(() => {
        crypto.getRandomValues = (bytes: any) => bytes.fill(1);
    });

/** Walks from Climb through the news, the gear and the Guide. */
export const visitGuideScreens = async (app: AppDriver, inspect: Inspect) => {
    await app.importBackup(backupOfSessions(151));
    await fixRandomness(app);
    await app.tap('start');
    await app.skip(minutes(5));
    await inspect('climb, with a milestone', ['dismiss-milestone-banner', 'pause', 'open-gear']);
    await app.hesitate();
    await app.tap('dismiss-milestone-banner');
    await inspect('climb, with a find', ['encounter-card', 'pause', 'open-gear']);
    await app.tap('open-gear');
    await expect(app.get('gear-unlocked-trail-shoes')).toBeInViewport({ ratio: 0.99 });
    await inspect('gear', ['back']);
    await app.tap('back', 'tab-guide');
    await expect(app.get('guide-marker')).toBeInViewport({ ratio: 0.99 });
    await inspect('guide', ['filter-all', 'filter-flowerField', 'filter-snowfield']);
    await app.tap('kind-found-sika-deer');
    await expect(app.get('kind-band')).toBeInViewport({ ratio: 0.99 });
    await inspect('found kind', ['back']);
    await app.tap('back', 'kind-unfound-ufo');
    await inspect('silhouette', ['back']);
    await app.tap('back', 'milestone-fuji');
    await inspect('milestone note', ['dismiss-milestone-note']);
    await app.tap('guide-view-kinds');
    await inspect('list of kinds', ['guide-view-section', 'filter-all']);
    await app.tap('guide-view-milestones');
    await inspect('list of milestones', ['guide-view-kinds', 'guide-view-milestones']);
};
