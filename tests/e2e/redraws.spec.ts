import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

/** What changes on the page in ten seconds: a test id, 'drawing' for SVG, or else the markup. */
const partsRedrawn = async (app: AppDriver) => {
    // Lets the pressed look of the last tap fade.
    await app.watch(seconds(2));
    const parts = await app.page.evaluateHandle(() => {
        const changed = new Set<string>();
        new MutationObserver((records) => {
            for (const { target } of records) {
                const element = target instanceof Element ? target : target.parentElement!;
                if (element.closest('[data-testid=countdown]')) changed.add('countdown');
                else changed.add(element.closest('svg') ? 'drawing' : element.outerHTML);
            }
        }).observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
        });
        return changed;
    });
    await app.watch(seconds(10));
    return parts.evaluate((changed) => [...changed].sort());
};

test('while climbing, only the countdown and the arc redraw each second', async ({ app }) => {
    await app.tap('start');
    expect(await partsRedrawn(app)).toEqual(['countdown', 'drawing']);
});

test('nothing redraws while idle or paused', async ({ app }) => {
    expect(await partsRedrawn(app)).toEqual([]);
    await app.tap('start');
    await app.skip(minutes(1));
    await app.tap('pause');
    expect(await partsRedrawn(app)).toEqual([]);
});

test('nothing redraws behind another screen, and Climb is current on return', async ({ app }) => {
    await app.tap('start', 'open-settings');
    expect(await partsRedrawn(app)).toEqual([]);
    await app.tap('back');
    await app.expectReadout({ countdown: '24:48' });
});
