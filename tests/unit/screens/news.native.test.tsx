import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { milestonesCrossed } from '@src/core/catalogue/milestones';
import { english } from '@src/i18n/resources/en';
import { Root } from '@src/navigation/Root';

import { openPhone } from '../../helpers/phone';
import { idOf, MINUTE, SECOND, T0 } from '../../helpers/sessions';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@src/platform/device/keepAwake', () => ({ useScreenAwake: jest.fn() }));
jest.mock('@src/platform/ads/tracking', () => ({ askToTrack: async () => false }));
// The scene names milestones too, and is slow to draw here.
jest.mock('@src/screens/ClimbScreen/scene/ClimbScene', () => ({ ClimbScene: () => null }));

const LONGER_THAN_ANY_CARD = 50 * SECOND;
const MILESTONE_NAMES = Object.values(english.milestones).map(({ name }) => name);

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const find = (testID: string | RegExp) => screen.queryAllByTestId(testID);
const textOf = (node): string =>
    typeof node === 'string' ? node : node.children.map(textOf).join('|');
const milestonesIn = (testID: string) =>
    find(testID).flatMap((node) =>
        textOf(node)
            .split('|')
            .filter((text) => MILESTONE_NAMES.includes(text)),
    );
const newKindsIn = (testID: string | RegExp) =>
    find(testID).flatMap((node) => {
        const label = node.props.accessibilityLabel ?? node.props['aria-label'];
        return /^(.+?)( ×\d+)?, New,/.exec(label)?.[1] ?? [];
    });
const press = async (testID: string | RegExp) => {
    await wait(SECOND / 2);
    fireEvent.press(find(testID)[0]);
    await wait(0);
};

/** A student, who remembers what they had the time to read or closed themselves. */
const openStudent = async () => {
    jest.useFakeTimers({ now: T0 });
    let climbs = 0;
    let phone = await openPhone(undefined, { randomId: () => idOf(++climbs) });
    phone.settings.change('hasOnboarded', true);
    const read = new Set<string>();
    const show = async () => {
        render(<Root app={phone.app} />);
        await wait(0);
    };
    const skip = (minutes: number) =>
        act(async () => {
            phone.sleep(minutes * MINUTE);
            await phone.tick();
        });
    const announced = () => [...milestonesIn('milestone-banner'), ...newKindsIn('encounter-card')];
    const readCard = () => {
        const names = announced();
        expect(names.filter((name) => read.has(name))).toEqual([]);
        const recalled = [...milestonesIn('arrival'), ...newKindsIn(/^arrival-find-/)];
        for (const name of [...names, ...recalled]) read.add(name);
    };
    const closeID = /^(dismiss-.*-(card|banner)|arrival-close)$/;
    const close = async () => {
        if (find(closeID).length === 0) return false;
        readCard();
        await press(closeID);
        return true;
    };
    const acts = {
        close,
        start: async () => {
            if (find('start').length === 0) return;
            if (phone.shows()[1] !== 'paused') readCard();
            await press('start');
        },
        startFromAlert: () => act(() => phone.start(`alert ${Date.now()}`)),
        pause: () => act(() => phone.pause()),
        stop: () => act(() => phone.stop()),
        lookUp: skip,
        watch: async () => {
            const [card] = find(/^dismiss-.*-(card|banner)$/);
            if (!card || phone.shows()[1] === 'climbing') return;
            readCard();
            while (find(closeID)[0] === card) await wait(2 * SECOND);
        },
        lock: async (minutes: number) => {
            await act(() => phone.leave());
            await wait(LONGER_THAN_ANY_CARD);
            phone.sleep(minutes * MINUTE);
            await act(() => phone.comeBack());
        },
        visitRidge: async (minutes: number) => {
            await press('tab-ridge');
            await skip(minutes);
            await wait(LONGER_THAN_ANY_CARD);
            await press('tab-climb');
        },
        kill: async (minutes: number) => {
            screen.unmount();
            phone.sleep(minutes * MINUTE);
            phone = await phone.reopen();
            await show();
        },
    };
    await show();
    return {
        read,
        phone: () => phone,
        do: async (name: string, minutes = 0) => {
            const result = await acts[name](minutes);
            if (find('ad-close').length > 0) {
                await wait(LONGER_THAN_ANY_CARD);
                await press('ad-close');
            }
            return result;
        },
    };
};

test('each milestone and each first find is shown, and announced once only', async () => {
    const steps = fc.array(
        fc.record({
            name: fc.constantFrom(
                ...['start', 'start', 'start', 'startFromAlert', 'pause', 'stop', 'close', 'close'],
                ...['watch', 'lookUp', 'lookUp', 'lookUp', 'lock', 'visitRidge', 'kill'],
            ),
            minutes: fc.constantFrom(1, 5, 11, 14, 25, 40),
        }),
        { minLength: 20, maxLength: 25 },
    );
    const property = fc.asyncProperty(steps, async (script) => {
        const student = await openStudent();
        await student.do('start');
        for (const { name, minutes } of script) await student.do(name, minutes);
        await student.do('pause');
        while (await student.do('close'));

        const phone = student.phone();
        const kindIds = [...(await phone.logbook.finds()).keys()];
        expect([...student.read].sort()).toEqual(
            [
                ...milestonesCrossed(0, phone.altitude()).map(
                    ({ id }) => english.milestones[id].name,
                ),
                ...kindIds.map((id) => english.kinds[id].name),
            ].sort(),
        );
        expect(phone.view().unopenedKindIds.toSorted()).toEqual(kindIds.sort());
        screen.unmount();
    });
    await fc.assert(property, { seed: 3776, numRuns: 10, endOnFailure: true });
}, 180_000);
