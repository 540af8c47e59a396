import { renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { useScreenAwake } from '@src/platform/keepAwake';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

const locks = new Set<string>();
const appStateListeners = new Set<(state: any) => void>();
const settle = () => new Promise(setImmediate);
const changeAppState = (state: string) => appStateListeners.forEach((listen) => listen(state));
const mount = (isActive: boolean) => renderHook(useScreenAwake, { initialProps: isActive });

beforeEach(() => {
    locks.clear();
    // As in a browser: a lock is granted later, and releasing an unknown one rejects.
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
        await Promise.resolve();
        locks.add(tag!);
    });
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
        if (!locks.delete(tag!)) throw new Error('not active');
    });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

it('holds the screen only while active', async () => {
    const { rerender } = mount(false);
    await settle();
    expect(locks.size).toBe(0);

    rerender(true);
    await settle();
    expect(locks.size).toBe(1);

    rerender(false);
    changeAppState('active');
    await settle();
    expect(locks.size).toBe(0);
});

it('leaves no lock behind when it is switched faster than locks are granted', async () => {
    const { rerender, unmount } = mount(true);
    rerender(false);
    rerender(true);
    await settle();
    expect(locks.size).toBe(1);

    unmount();
    await settle();
    expect(locks.size).toBe(0);
});

it('takes the lock again when the page comes back', async () => {
    mount(true);
    await settle();
    locks.clear();
    changeAppState('background');
    await settle();
    expect(locks.size).toBe(0);

    changeAppState('active');
    await settle();
    expect(locks.size).toBe(1);
});

it('survives a refusal and asks again on return', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('NotAllowedError'));
    mount(true);
    await settle();
    expect(locks.size).toBe(0);

    changeAppState('active');
    await settle();
    expect(locks.size).toBe(1);
});
