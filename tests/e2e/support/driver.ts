import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { BackupFile } from '../../helpers/backupFiles';

interface Readout {
    altitude?: string;
    phase?: string;
    countdown?: string;
}

const ONBOARDING_PANELS = 3;

/** How long a control ignores taps after it changes its meaning or appears under the finger. */
export const TAP_GUARD_MS = 400;
export const ONBOARDING_MS = ONBOARDING_PANELS * TAP_GUARD_MS;

/** After these the next control may, by the luck of the layout, be under the finger. */
const SWAPS_CONTROLS = [
    'onboarding-next',
    'create-account',
    'sign-in',
    'sign-out',
    'delete-account',
    'confirm',
    'cancel',
];

/** One tab of the app, driven as a user would. All tabs of a test share one clock. */
export class AppDriver {
    constructor(public page: Page) {}

    get(testId: string) {
        return this.page.getByTestId(testId);
    }

    /** A tap on the timer's buttons takes no time, so `hesitate` when one has just changed. */
    async tap(...testIds: string[]) {
        for (const testId of testIds) {
            if (!testId.startsWith('ad-')) await this.closeAd();
            await this.get(testId).click();
            await this.settle();
            if (SWAPS_CONTROLS.includes(testId)) await this.hesitate();
        }
    }

    /** Waits just long enough for the next tap to count as meant. */
    hesitate() {
        return this.watch(TAP_GUARD_MS);
    }

    /** Closes the ad that opens a rest, if it is up. `tap` does so before any tap beneath it. */
    async closeAd() {
        if (await this.get('ad-close').isVisible()) await this.tap('ad-close');
    }

    /** A first launch, through onboarding to Climb. */
    async open() {
        await this.page.goto('/');
        await this.tap(...Array<string>(ONBOARDING_PANELS).fill('onboarding-next'));
        await expect(this.get('start')).toBeVisible();
    }

    async openAnotherTab() {
        const other = new AppDriver(await this.page.context().newPage());
        await other.page.goto('/');
        await expect(other.get('altitude')).toBeVisible();
        return other;
    }

    async expectReadout(readout: Readout) {
        for (const [testId, text] of Object.entries(readout)) {
            await expect(this.get(testId)).toHaveText(text);
        }
    }

    /** Lets the work that is already queued finish, without moving the clock. */
    async settle() {
        await this.page.evaluate(async () => {
            for (let turn = 0; turn < 10; turn += 1) {
                const { port1, port2 } = new MessageChannel();
                await new Promise((resolve) => {
                    port1.onmessage = resolve;
                    port2.postMessage(null);
                });
            }
        });
    }

    /** Time passes and every timer fires at its moment. */
    async watch(duration: number) {
        await this.page.clock.runFor(duration);
        await this.settle();
    }

    /** Time passes at a stroke and due timers fire once, at the end. Much quicker than `watch`. */
    async skip(duration: number) {
        await this.page.clock.fastForward(duration);
        await this.settle();
    }

    /** The date changes and no timer fires: a clock being set, or a phone asleep. */
    async shiftClock(offset: number) {
        const now = await this.page.evaluate(() => Date.now());
        await this.page.clock.setSystemTime(now + offset);
    }

    hide() {
        return this.setVisibility('hidden');
    }

    show() {
        return this.setVisibility('visible');
    }

    /** The phone is locked, runs no code for `duration`, and is unlocked. */
    async lockFor(duration: number) {
        await this.hide();
        await this.shiftClock(duration);
        await this.show();
    }

    /** Loads the app afresh, on Climb whichever screen was open. */
    async reload() {
        await this.page.goto('/');
    }

    /** Ends the app with no chance to save, and launches it when the clock has moved by `offset`. */
    async killAndReopen(offset = 0) {
        const context = this.page.context();
        const now = await this.page.evaluate(() => {
            Storage.prototype.setItem = () => {};
            Storage.prototype.removeItem = () => {};
            return Date.now();
        });
        await this.page.close();
        await context.clock.setSystemTime(now + offset);
        this.page = await context.newPage();
        await this.page.goto('/');
    }

    async chooseSettings(...testIds: string[]) {
        await this.tap('open-settings', ...testIds, 'back');
    }

    /** Offers a file to the import button in Settings, which must be open. */
    async offerFile(content: string | BackupFile) {
        const text = typeof content === 'string' ? content : JSON.stringify(content);
        await this.pickFile({
            name: 'backup.json',
            mimeType: 'application/json',
            buffer: Buffer.from(text),
        });
    }

    async pickFile(file: Parameters<Page['setInputFiles']>[1]) {
        const chooser = this.page.waitForEvent('filechooser');
        await this.tap('backup-import');
        await (await chooser).setFiles(file);
    }

    /** From Climb, and back to it. */
    async importBackup(content: string | BackupFile) {
        await this.tap('open-settings');
        await this.offerFile(content);
        await expect(this.get('import-done')).toBeVisible({ timeout: 60_000 });
        await this.tap('back');
    }

    /** From Climb, and back to it. */
    async exportBackup(): Promise<BackupFile> {
        const download = this.page.waitForEvent('download');
        await this.tap('open-settings', 'backup-export');
        const text = await readFile(await (await download).path(), 'utf8');
        await this.tap('back');
        return JSON.parse(text);
    }

    /** Everything stored, in localStorage and IndexedDB, after these changes. Null removes a key. */
    readStorage(changes: Record<string, string | null> = {}) {
        return this.page.evaluate(async (values) => {
            const answer = <Result>(request: IDBRequest<Result>) =>
                new Promise<Result>(
                    (resolve) => (request.onsuccess = () => resolve(request.result)),
                );
            const [{ name = '' } = {}] = await indexedDB.databases();
            const database = name ? await answer(indexedDB.open(name)) : null;
            const history = database?.transaction('history', 'readwrite').objectStore('history');
            for (const [key, value] of Object.entries(values)) {
                if (history && /index|page/.test(key))
                    void (value === null ? history.delete(key) : history.put(value, key));
                else if (value === null) localStorage.removeItem(key);
                else localStorage.setItem(key, value);
            }
            const stored: Record<string, string> = { ...localStorage };
            if (!history) return stored;
            const [keys, texts] = await Promise.all([
                answer(history.getAllKeys()),
                answer(history.getAll()),
            ]);
            database.close();
            return { ...stored, ...Object.fromEntries(keys.map((key, at) => [key, texts[at]])) };
        }, changes);
    }

    /** As clearing the site's data does, but for its cookies. */
    async clearStorage() {
        const keys = Object.keys(await this.readStorage());
        await this.readStorage(Object.fromEntries(keys.map((key) => [key, null])));
    }

    private async setVisibility(state: DocumentVisibilityState) {
        await this.page.evaluate((value) => {
            Object.defineProperties(document, {
                visibilityState: { value, configurable: true },
                hidden: { value: value === 'hidden', configurable: true },
            });
            document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
        }, state);
        await this.settle();
    }
}
