import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

// The layers are told apart by their length in seconds.
const FOREST = [17, 23, 59];
const WIND = [26, 31, 38];
const CHIME_FILES = 2;
const FADE = seconds(4);

// Runs in the page. Real audio elements play; `refusal` stands in for a browser that wants a tap.
const watchAudio = () => {
    const audio = { elements: new Set<HTMLMediaElement>(), files: 0 };
    Object.assign(window, { audio });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
        audio.elements.add(this);
        if (sessionStorage.refusal && !(window.event instanceof UIEvent)) {
            return Promise.reject(new DOMException('Tap first', 'NotAllowedError'));
        }
        return play.call(this);
    };
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => {
        if ((blob as Blob).type !== 'audio/wav') return createObjectURL(blob);
        audio.files += 1;
        return createObjectURL(sessionStorage.isDamaged ? new Blob(['not audio']) : blob);
    };
};

const readAudio = ({ page }: AppDriver) =>
    page.evaluate(() => {
        const { elements, files } = (window as any).audio;
        const playing = [...(elements as Set<HTMLMediaElement>)]
            .filter((element) => !element.paused && element.loop && element.currentTime > 0)
            .sort((a, b) => a.duration - b.duration);
        return {
            files,
            tried: elements.size,
            lengths: playing.map(({ duration }) => Math.round(duration)),
            gains: playing.map(({ volume }) => Number(volume.toFixed(2))),
        };
    });

const expectAudio = (app: AppDriver, expected: Record<string, unknown>) =>
    expect.poll(() => readAudio(app)).toMatchObject(expected);

test.beforeEach(({ context }) => context.addInitScript(watchAudio));

test('sound is off at first, and plays while the timer runs, also in a hidden tab', async ({
    app,
}) => {
    await expect(app.page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
    await expectAudio(app, { files: 0 });
    await app.tap('start');
    await app.watch(seconds(5));
    await expectAudio(app, { files: CHIME_FILES, tried: 0 });

    await app.tap('sound-toggle');
    await expect(app.get('sound-toggle')).toBeChecked();
    await expectAudio(app, { lengths: FOREST });
    await app.tap('pause');
    await expectAudio(app, { lengths: [] });
    await app.skip(seconds(1));
    await app.tap('start');
    await expectAudio(app, { lengths: FOREST });
    await app.hide();
    await app.watch(FADE);
    await expectAudio(app, { lengths: FOREST, gains: [0.46, 0.46, 0.46] });
    await app.show();
    await app.skip(minutes(25));
    await app.expectReadout({ phase: 'Resting' });
    await expectAudio(app, { lengths: FOREST });
    await app.tap('sound-toggle');
    await expectAudio(app, { lengths: [] });
    await app.tap('sound-toggle');
    await expectAudio(app, { lengths: FOREST });
    await app.hide();
    await app.skip(minutes(5));
    await expectAudio(app, { lengths: [], files: FOREST.length + CHIME_FILES });
});

test('the forest crosses into wind at 2,500 m', async ({ app }) => {
    await app.importBackup(backupAtAltitude(2_499));
    await app.tap('sound-toggle', 'start');
    await expectAudio(app, { lengths: FOREST });
    await app.watch(FADE);
    await app.skip(minutes(1));
    await expectAudio(app, { lengths: [...FOREST, ...WIND].sort((a, b) => a - b) });
    await app.watch(FADE);
    await expectAudio(app, { lengths: WIND });
});

test('volume is heard during a drag, saved at its end, and takes the arrow keys', async ({
    app,
}) => {
    await app.tap('start', 'open-settings', 'sound-switch');
    await expectAudio(app, { lengths: FOREST });
    await app.watch(FADE);
    await expectAudio(app, { gains: [0.46, 0.46, 0.46] });

    const slider = app.page.getByRole('slider', { name: 'Volume' });
    await slider.hover();
    const box = (await slider.boundingBox())!;
    expect(box.height).toBeGreaterThanOrEqual(44);
    const stored = await app.readStorage();
    await app.page.mouse.down();
    await app.page.mouse.move(box.x + box.width, box.y + box.height / 2, { steps: 5 });
    await expectAudio(app, { gains: [1, 1, 1] });
    expect(await app.readStorage()).toEqual(stored);
    await app.page.mouse.up();
    await expect.poll(() => app.readStorage()).not.toEqual(stored);

    await slider.press('Home');
    await expectAudio(app, { gains: [0, 0, 0] });
    await slider.press('ArrowRight');
    await app.settle();
    await app.reload();
    await expect(app.get('sound-toggle')).toBeChecked();
    await app.tap('open-settings');
    await expect(slider).toHaveAttribute('aria-valuenow', '5');
});

test('playback that the browser refuses begins at the next tap', async ({ app }) => {
    await app.tap('sound-toggle', 'start');
    await app.page.evaluate(() => (sessionStorage.refusal = 'on'));
    await app.reload();
    await expectAudio(app, { tried: FOREST.length, lengths: [] });
    await app.tap('open-settings');
    await expectAudio(app, { lengths: FOREST });
});

test('only the tab in use plays', async ({ app }) => {
    await app.tap('sound-toggle', 'start');
    await expectAudio(app, { lengths: FOREST });
    const other = await app.openAnotherTab();
    await other.tap('altitude');
    await expectAudio(other, { lengths: FOREST });
    await expectAudio(app, { lengths: [] });

    await app.tap('sound-toggle', 'sound-toggle');
    await expectAudio(app, { lengths: FOREST });
    await expectAudio(other, { lengths: [] });
});

test('sound that cannot play says so and leaves the timer alone', async ({ app }) => {
    await app.page.evaluate(() => (sessionStorage.isDamaged = 'yes'));
    await app.tap('sound-toggle', 'start');
    await expect(app.get('sound-toggle')).toContainText('No sound');
    await app.skip(minutes(25));
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '5:00' });
    await app.tap('open-settings');
    await expect(app.get('error')).toContainText('could not be played');
    await app.tap('sound-switch');
    await expect(app.get('error')).toHaveCount(0);
});

test('while idle, switching on or moving the volume plays a short sample', async ({ app }) => {
    await app.tap('open-settings', 'sound-switch');
    await expectAudio(app, { lengths: FOREST });
    await app.watch(seconds(5));
    await expectAudio(app, { lengths: [] });
    await app.get('sound-volume').press('ArrowLeft');
    await expectAudio(app, { lengths: FOREST });
    await app.watch(seconds(5));
    await expectAudio(app, { lengths: [] });
    await expect(app.get('sound-switch')).toBeChecked();
});

test('a pause by the system turns the switch off', async ({ app }) => {
    await app.tap('sound-toggle', 'start');
    await expectAudio(app, { lengths: FOREST });
    await app.page.evaluate(() => {
        const [element] = (window as any).audio.elements;
        element.pause();
        return new Promise((resolve) => element.addEventListener('pause', () => resolve(null)));
    });
    await app.watch(seconds(1));
    await expect(app.get('sound-toggle')).not.toBeChecked();
    await expectAudio(app, { lengths: [] });
});

test('the chime is on at first, and its switch is kept', async ({ app }) => {
    await app.tap('open-settings');
    await expect(app.get('chime-switch')).toBeChecked();
    await app.tap('chime-switch');
    await app.settle();
    await app.reload();
    await app.tap('open-settings');
    await expect(app.get('chime-switch')).not.toBeChecked();
});

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a scroll that starts on the slider leaves it; a drag or tap moves it', async ({
        app,
    }) => {
        await app.tap('open-settings');
        const slider = app.get('sound-volume');
        const session = await app.page.context().newCDPSession(app.page);
        const swipe = async (part: number, right: number, down: number) => {
            await slider.hover();
            const box = (await slider.boundingBox())!;
            const touch = (type: 'touchStart' | 'touchMove', way: number) => {
                const x = box.x + box.width * (part + right * way);
                const y = box.y + box.height / 2 + down * way;
                return session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
            };
            await touch('touchStart', 0);
            for (let step = 1; step <= 10; step += 1) await touch('touchMove', step / 10);
            await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
            return box.y;
        };

        await swipe(0.6, -0.6, 0);
        await expect(slider).toHaveValue('0');
        await slider.tap();
        await expect(slider).toHaveValue('50');
        await app.settle();
        const stored = await app.readStorage();

        const top = await swipe(0.95, -0.05, -120);
        await expect.poll(async () => (await slider.boundingBox())!.y).toBeLessThan(top);
        await app.settle();
        await expect(slider).toHaveValue('50');
        expect(await app.readStorage()).toEqual(stored);
    });
});

test('a browser that ignores the volume shows no slider', async ({ app }) => {
    await app.page.evaluate(() =>
        Object.defineProperty(HTMLMediaElement.prototype, 'volume', { get: () => 1, set() {} }),
    );
    await app.tap('open-settings');
    await expect(app.get('volume-fixed')).toBeVisible();
    await expect(app.get('sound-volume')).toHaveCount(0);
});
