import { notificationAsync } from 'expo-haptics';

import { cuePhaseChange } from '@src/platform/haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(),
}));

it('asks for one cue, and leaves no rejection unhandled on a phone that has none', async () => {
    const refusal = Promise.reject(new Error('no vibrator'));
    const handle = jest.spyOn(refusal, 'catch');
    jest.mocked(notificationAsync).mockReturnValue(refusal);

    cuePhaseChange();

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
    await expect(handle.mock.results[0].value).resolves.toBeUndefined();
});
