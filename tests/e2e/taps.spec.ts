import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { hours, minutes, seconds } from './support/time';

/** Puts a finger over the control's centre, where it stays whatever is drawn there next. */
const aimAt = async (app: AppDriver, testId: string) => {
    await app.get(testId).hover();
};

const tapThere = async (app: AppDriver) => {
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.settle();
};

const doubleTapThere = async (app: AppDriver) => {
    await tapThere(app);
    await app.watch(150);
    await tapThere(app);
};

const doubleTap = async (app: AppDriver, testId: string) => {
    await aimAt(app, testId);
    await doubleTapThere(app);
};

/** Aims at a place that both controls cover, though one is beneath the other. */
const aimAtBoth = async (app: AppDriver, ...testIds: string[]) => {
    const boxes = await Promise.all(testIds.map((testId) => app.get(testId).boundingBox()));
    const [left, top] = ['x', 'y'].map((side) => Math.max(...boxes.map((box) => box[side])));
    const right = Math.min(...boxes.map(({ x, width }) => x + width));
    const bottom = Math.min(...boxes.map(({ y, height }) => y + height));
    expect(Math.min(right - left, bottom - top), 'the overlap').toBeGreaterThan(2);
    await app.page.mouse.move((left + right) / 2, (top + bottom) / 2);
};

const climbToLastSecond = async (app: AppDriver) => {
    await app.tap('start');
    await app.skip(minutes(25) - seconds(1));
};

test('a double tap on Start starts, and one on Pause pauses', async ({ app }) => {
    await doubleTap(app, 'start');
    await app.skip(minutes(3));
    await doubleTap(app, 'pause');
    await app.lockFor(minutes(30));
    await app.expectReadout({ altitude: '3 m', phase: 'Paused' });

    await doubleTap(app, 'start');
    await app.expectReadout({ phase: 'Climbing' });
});

test('Enter pressed twice counts once', async ({ app }) => {
    await app.get('start').press('Enter');
    await app.get('pause').press('Enter');
    await app.expectReadout({ phase: 'Climbing' });
});

test.describe('with no ad over the controls', () => {
    test.beforeEach(async ({ app }) => {
        await app.tap('open-settings', 'open-purchase', 'buy');
        await expect(app.get('purchase-done')).toBeVisible();
        await app.tap('back', 'back');
    });

    for (const [testId, phaseWhenMeant] of [
        ['pause', 'Climbing'],
        ['stop', 'Idle'],
    ]) {
        test(`a tap aimed at ${testId} 0.1 s after 0:00 keeps the rest`, async ({ app }) => {
            await climbToLastSecond(app);
            await aimAt(app, testId);
            await app.watch(1100);
            await tapThere(app);
            await app.expectReadout({ altitude: '25 m', phase: 'Resting' });

            await app.hesitate();
            await tapThere(app);
            await app.expectReadout({ phase: phaseWhenMeant });
        });
    }

    test('a finger held on Pause through 0:00 keeps the rest', async ({ app }) => {
        await climbToLastSecond(app);
        await app.watch(700);
        await aimAt(app, 'pause');
        await app.page.mouse.down();
        await app.watch(900);
        await app.page.mouse.up();
        await app.settle();
        await app.expectReadout({ phase: 'Resting' });
    });
});

test("the rest's ad ignores a tap as it appears, but closes at once", async ({ app }) => {
    await app.importBackup(backupAtAltitude(1200));
    await climbToLastSecond(app);
    await app.watch(1100);
    await app.tap('ad-open');
    await expect(app.get('ad-interstitial')).toBeVisible();
    await app.tap('ad-close', 'start');
    await app.expectReadout({ phase: 'Climbing' });
});

test('a double tap in onboarding is one step, and starts no climb', async ({
    unopenedApp: app,
}) => {
    await app.page.goto('/');
    for (const step of [2, 3]) {
        await doubleTap(app, 'onboarding-next');
        await expect(app.page.getByRole('img', { name: `${step} of 3` })).toBeVisible();
        await app.hesitate();
    }
    await doubleTap(app, 'onboarding-next');
    await app.expectReadout({ phase: 'Idle' });

    await app.hesitate();
    await tapThere(app);
    await app.expectReadout({ phase: 'Climbing' });
});

test.describe('in a window so short that a dialog covers the controls', () => {
    test.use({ viewport: { width: 390, height: 360 } });

    test.beforeEach(async ({ app }) => {
        await app.tap('start');
        await app.skip(minutes(3));
        await app.tap('stop');
        await app.hesitate();
    });

    test('a double tap on Stop leaves its question open', async ({ app }) => {
        await aimAtBoth(app, 'confirm', 'stop');
        await app.get('cancel').press('Enter');
        await app.hesitate();
        await doubleTapThere(app);
        await expect(app.get('confirm')).toBeVisible();
    });

    test('a double tap on the answer does not reach the button beneath', async ({ app }) => {
        await aimAtBoth(app, 'confirm', 'pause');
        await doubleTapThere(app);
        await app.expectReadout({ altitude: '3 m', phase: 'Idle' });
    });
});

test('quick taps in different places, and on Back, all count', async ({ app }) => {
    await app.tap('open-gear', 'back', 'open-gear', 'back', 'start', 'stop');
    await app.get('confirm').click();
    await app.expectReadout({ phase: 'Idle' });
    await app.tap('start');
    await app.expectReadout({ phase: 'Climbing' });
});

test('nothing is held back after a return, a launch or a clock set back', async ({ app }) => {
    const expectNextClimbAtOnce = async () => {
        await app.expectReadout({ phase: 'Resting' });
        await app.tap('start');
        await app.expectReadout({ phase: 'Climbing' });
    };
    await app.tap('start');
    await app.lockFor(minutes(26));
    await expectNextClimbAtOnce();

    await app.hide();
    await app.skip(minutes(25));
    await app.show();
    await expectNextClimbAtOnce();

    await app.killAndReopen(minutes(26));
    await expectNextClimbAtOnce();

    await app.shiftClock(-hours(1));
    await app.tap('pause');
    await app.expectReadout({ phase: 'Paused' });
});
