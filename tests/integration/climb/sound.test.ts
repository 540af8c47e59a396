import type { Settings } from '@src/core/settings';
import type { LoopRequest } from '@src/platform/audio/audio.types';

import { openPhone } from '../../helpers/phone';

const FOREST_LAYERS = 3;

const setUp = async (chosen: Partial<Settings> = {}, canPlayAway = false) => {
    const phone = await openPhone();
    const loops: LoopRequest[] = [];
    const audio = Object.assign(phone.audio, {
        canPlayAway,
        prepareChimes: jest.fn(async () => undefined),
    });
    audio.playLoop.mockImplementation(async (_layer, request) => {
        loops.push(request);
        return () => undefined;
    });
    for (const [name, value] of Object.entries(chosen)) phone.settings.change(name, value);
    const heard = () => loops.filter(({ signal }) => !signal.aborted).length;
    return { ...phone, ...phone.sound, loops, audio, heard };
};

afterEach(() => jest.useRealTimers());

test('the chimes are prepared once, when the timer first runs with their switch on', async () => {
    const { settings, start, wait, audio } = await setUp();
    settings.change('chimeOn', false);
    await start();
    expect(audio.prepareChimes).not.toHaveBeenCalled();
    settings.change('chimeOn', true);
    await wait(5000);
    expect(audio.prepareChimes).toHaveBeenCalledTimes(1);
});

test('the chime is on by default, and follows its own switch alone', async () => {
    const { playChime, settings, audio } = await setUp({ soundOn: false, volume: 0 });
    expect(await playChime('rest-end')).toBe(true);
    settings.change('chimeOn', false);
    expect(await playChime('climb-end')).toBe(false);
    expect(audio.playChime.mock.calls).toEqual([['rest-end']]);
});

test('a refused or failed chime gives false, and only the failure is reported', async () => {
    const { playChime, audio, report } = await setUp();
    const failure = new Error('No space left');
    audio.playChime.mockResolvedValueOnce(false).mockRejectedValueOnce(failure);
    expect([await playChime('climb-end'), await playChime('climb-end')]).toEqual([false, false]);
    expect(report.mock.calls).toEqual([[failure, 'chime']]);
});

test('while idle, switching on or moving the volume plays for five seconds', async () => {
    const { switchSound, holdVolume, saveVolume, heard } = await setUp();
    for (const choose of [() => switchSound(true), () => holdVolume(0.2), () => saveVolume(0.3)]) {
        expect(heard()).toBe(0);
        choose();
        await jest.advanceTimersByTimeAsync(4_999);
        expect(heard()).toBe(FOREST_LAYERS);
        await jest.advanceTimersByTimeAsync(1);
    }
    expect(heard()).toBe(0);
});

test('no sample plays at launch, with the switch off, or after Pause', async () => {
    const { switchSound, saveVolume, start, pause, heard } = await setUp({ soundOn: true });
    expect(heard()).toBe(0);
    switchSound(false);
    saveVolume(0.3);
    expect(heard()).toBe(0);
    switchSound(true);
    await start();
    await pause();
    expect(heard()).toBe(0);
});

test.each([
    ['a phone stops', false, 0],
    ['a browser plays on', true, FOREST_LAYERS],
])('away from the front, %s', async (_, canPlayAway, layers) => {
    const { start, leave, comeBack, heard } = await setUp({ soundOn: true }, canPlayAway);
    await start();
    await leave();
    expect(heard()).toBe(layers);
    await comeBack();
    expect(heard()).toBe(FOREST_LAYERS);
});

test('unplugged headphones stop every layer and turn the switch off', async () => {
    const { start, loops, settings, heard } = await setUp({ soundOn: true });
    await start();
    loops[0].onHalt();
    expect([settings.view.getState().soundOn, heard()]).toEqual([false, 0]);
});
