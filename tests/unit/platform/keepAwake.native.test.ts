import { renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { useScreenAwake } from '@src/platform/device/keepAwake';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

const locks = new Set<string>();
const settle = () => new Promise(setImmediate);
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
});

it('holds the screen only while active', async () => {
    const { rerender } = mount(false);
    await settle();
    expect(locks.size).toBe(0);

    rerender(true);
    await settle();
    expect(locks.size).toBe(1);

    rerender(false);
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

it('survives a refusal and asks again the next time', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('NotAllowedError'));
    const { rerender } = mount(true);
    await settle();
    expect(locks.size).toBe(0);

    rerender(false);
    rerender(true);
    await settle();
    expect(locks.size).toBe(1);
});
