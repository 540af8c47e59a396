import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

import { CrashBoundary } from '@src/navigation/CrashBoundary';
import { Root } from '@src/navigation/Root';
import { useScreenAwake } from '@src/platform/device/keepAwake';

import { openPhone } from '../../helpers/phone';
import { historyOf } from '../../helpers/sessions';
import { createSystem } from '../../helpers/system';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@src/platform/device/keepAwake', () => ({ useScreenAwake: jest.fn() }));

const MINUTE = 60_000;
const TAP_GUARD_MS = 400;
const onCommit = jest.fn();
let phone: Awaited<ReturnType<typeof openPhone>>;

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = async (testID: string) => {
    fireEvent.press(screen.getByTestId(testID));
    await wait(0);
};
const expectText = (testID: string, text: string | RegExp) =>
    expect(screen.getByTestId(testID)).toHaveTextContent(text);
const open = async () => {
    render(
        <Profiler id="app" onRender={onCommit}>
            <Root app={phone.app} />
        </Profiler>,
    );
    await wait(1000);
};
const turnToLastPanel = async () => {
    for (let turn = 0; turn < 2; turn += 1) {
        await press('onboarding-next');
        await wait(TAP_GUARD_MS);
    }
};
const commitsDuring = async (ms: number) => {
    await wait(1000);
    onCommit.mockClear();
    await wait(ms);
    return onCommit.mock.calls.length;
};

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 9) });
    const system = Object.assign(createSystem(), { permission: 'askable' });
    // The system's question is left unanswered.
    system.notifier.requestPermission = jest.fn(() => new Promise(() => undefined));
    phone = await openPhone(undefined, { system });
    phone.settings.change('hasOnboarded', true);
    await phone.wait(0);
    jest.clearAllMocks();
});

test('onboarding asks for alerts and finishes without waiting for the answer', async () => {
    phone.settings.change('hasOnboarded', false);
    await open();
    await turnToLastPanel();
    expect(screen.getByText(/when the climb ends and when the rest ends/)).toBeOnTheScreen();
    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
    await press('onboarding-next');
    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
    expectText('phase', 'Idle');
});

test('“Not now” asks nothing and leaves a link on Climb', async () => {
    phone.settings.change('hasOnboarded', false);
    await open();
    await turnToLastPanel();
    await press('onboarding-skip');
    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
    await press('turn-on-alerts');
    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a double tap undoes neither Start nor Pause, and a clock set back locks nothing', async () => {
    await open();
    for (const [first, second, phase] of [
        ['start', 'pause', 'Climbing'],
        ['pause', 'start', 'Paused'],
    ]) {
        await press(first);
        await wait(TAP_GUARD_MS - 1);
        await press(second);
        expectText('phase', phase);
        await wait(1);
    }
    await press('start');
    jest.setSystemTime(Date.now() - 60 * MINUTE);
    await press('pause');
    expectText('phase', 'Paused');
});

test('the Stop question closes when the climb ends under it, and stays closed', async () => {
    await open();
    await press('start');
    await press('stop');
    expect(screen.getByTestId('confirm')).toBeOnTheScreen();
    await wait(25 * MINUTE);
    expectText('phase', 'Resting');
    expect(screen.queryByTestId('confirm')).toBeNull();
    await wait(TAP_GUARD_MS);
    await press('start');
    expectText('countdown', '25:00');
    expect(screen.queryByTestId('confirm')).toBeNull();
});

test('phases are announced and seconds are not', async () => {
    await open();
    await press('start');
    await wait(30 * MINUTE);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
        'The climb is under way.',
        'The climb is over. Time to rest.',
        'The timer is ready for the next climb.',
    ]);
});

test('it redraws and keeps the screen on only while running with Climb in front', async () => {
    await open();
    expect(await commitsDuring(2 * MINUTE)).toBe(0);
    await press('start');
    expect(await commitsDuring(2000)).toBeGreaterThan(0);
    expect(useScreenAwake).toHaveBeenLastCalledWith(true);

    await press('open-settings');
    expect(await commitsDuring(2 * MINUTE)).toBe(0);
    expect(useScreenAwake).toHaveBeenLastCalledWith(false);
    await press('back');
    expectText('countdown', '22:56');

    await act(phone.leave);
    expect(useScreenAwake).toHaveBeenLastCalledWith(false);
    await act(phone.comeBack);
    expect(useScreenAwake).toHaveBeenLastCalledWith(true);

    await press('pause');
    expect(await commitsDuring(2 * MINUTE)).toBe(0);
    expect(useScreenAwake).toHaveBeenLastCalledWith(false);
});

test('the arrival names the day once it is not today', async () => {
    await open();
    await press('start');
    phone.sleep(60 * MINUTE);
    await wait(1000);
    expectText('arrival', /\+25 m0 m → 25 m · ended 9:25/);
    phone.sleep(24 * 60 * MINUTE);
    await wait(MINUTE);
    expectText('arrival', /ended Jan 6, 9:25/);
    await press('arrival-close');
    expect(screen.queryByTestId('arrival')).toBeNull();
});

test('a failed save shows one error, on the screen in front, until it is retried', async () => {
    await open();
    jest.spyOn(phone.store, 'setItem')
        .mockRejectedValueOnce(new Error('Disk full'))
        .mockRejectedValueOnce(new Error('Disk full'));
    await press('start');
    expectText('error', /Saving failed/);
    await press('open-settings');
    expect(screen.getAllByTestId('error', { includeHiddenElements: true })).toHaveLength(1);
    await wait(MINUTE);
    expect(screen.queryByTestId('error')).toBeNull();
});

test("every tab and sheet draws with the phone's own components", async () => {
    const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    await phone.logbook.merge(historyOf(60));
    await open();
    const visit = async (testID: string, ...expectedIds: string[]) => {
        await press(testID);
        // Jest lays nothing out, and the Guide and the charts wait for their width.
        const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 600 } };
        for (const view of screen.root.findAll(
            ({ type, props }) => type === 'View' && props.onLayout,
        )) {
            await act(async () => view.props.onLayout({ nativeEvent, persist: jest.fn() }));
        }
        await wait(1000);
        for (const id of expectedIds) expect(screen.getAllByTestId(id)).not.toHaveLength(0);
    };

    await visit('open-gear', 'gear-unlocked-backpack', 'gear-locked-crampons');
    await press('back');
    await visit('tab-guide', 'kind-found-sika-deer', 'kind-unfound-ufo');
    await visit('kind-found-sika-deer', 'back');
    await press('back');
    await visit('tab-records', 'chart-week', 'chart-trend', 'session-row');
    await visit('open-share', 'share-card');
    await press('back');
    await visit('tab-ridge', 'create-account', 'key-input');
    for (const complaint of complaints) expect(complaint.mock.calls).toEqual([]);
});

test('a render error offers a way back', () => {
    const silenced = jest.spyOn(console, 'error').mockImplementation();
    let isBroken = true;
    const Fragile = () => {
        if (isBroken) throw new Error('Broken');
        return <Text>Mended</Text>;
    };
    render(
        <CrashBoundary>
            <Fragile />
        </CrashBoundary>,
    );
    expectText('error', /Something went wrong/);
    isBroken = false;
    fireEvent.press(screen.getByTestId('try-again'));
    expect(screen.getByText('Mended')).toBeOnTheScreen();
    silenced.mockRestore();
});
