import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings';
import type { LoopRequest } from '@src/platform/audio.types';
import { createSound } from '@src/state/createSound';

const FOREST_LAYERS = 3;

const setUp = (chosen: Partial<Settings> = {}, canPlayAway = false) => {
    const world = { ...DEFAULT_SETTINGS, ...chosen, isRunning: false, isInFront: true };
    const listeners: (() => void)[] = [];
    const change = (changes: Partial<typeof world>) => {
        Object.assign(world, changes);
        listeners.forEach((listener) => listener());
    };
    const loops: LoopRequest[] = [];
    const output = {
        canPlayAway,
        playLoop: async (_: string, request: LoopRequest) => {
            loops.push(request);
            return () => undefined;
        },
        prepareChimes: jest.fn(async () => undefined),
        playChime: jest.fn(async () => true),
    };
    const reportError = jest.fn();
    const sound = createSound({
        output,
        readSettings: () => world,
        changeSetting: (name, value) => change({ [name]: value }),
        readTimer: () => ({ isRunning: world.isRunning, altitudeM: 0 }),
        isInFront: () => world.isInFront,
        onChange: (listener) => listeners.push(listener),
        turn: { isMine: () => true, onOtherTabWrite: () => undefined },
        takeTurn: async () => undefined,
        reportError,
    });
    sound.startSound();
    const heard = () => loops.filter(({ signal }) => !signal.aborted).length;
    return { ...sound, world, change, loops, output, reportError, heard };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the chimes are prepared once, when the timer first runs with their switch on', () => {
    const { change, output } = setUp();
    change({ chimeOn: false, isRunning: true });
    expect(output.prepareChimes).not.toHaveBeenCalled();
    change({ chimeOn: true });
    change({});
    expect(output.prepareChimes).toHaveBeenCalledTimes(1);
});

test('the chime is on by default, and follows its own switch alone', async () => {
    const { playChime, change, output } = setUp({ soundOn: false, volume: 0 });
    expect(await playChime('rest-end')).toBe(true);
    change({ chimeOn: false });
    expect(await playChime('climb-end')).toBe(false);
    expect(output.playChime.mock.calls).toEqual([['rest-end']]);
});

test('a refused or failed chime gives false, and only the failure is reported', async () => {
    const { playChime, output, reportError } = setUp();
    const failure = new Error('No space left');
    output.playChime.mockResolvedValueOnce(false).mockRejectedValueOnce(failure);
    expect([await playChime('climb-end'), await playChime('climb-end')]).toEqual([false, false]);
    expect(reportError.mock.calls).toEqual([[failure, 'chime']]);
});

test('while idle, switching on or moving the volume plays for five seconds', async () => {
    const { switchSound, holdVolume, saveVolume, heard } = setUp();
    for (const choose of [() => switchSound(true), () => holdVolume(0.2), () => saveVolume(0.3)]) {
        expect(heard()).toBe(0);
        choose();
        await jest.advanceTimersByTimeAsync(4_999);
        expect(heard()).toBe(FOREST_LAYERS);
        await jest.advanceTimersByTimeAsync(1);
    }
    expect(heard()).toBe(0);
});

test('no sample plays at launch, with the switch off, or after Pause', () => {
    const { switchSound, saveVolume, change, heard } = setUp({ soundOn: true });
    expect(heard()).toBe(0);
    switchSound(false);
    saveVolume(0.3);
    expect(heard()).toBe(0);
    switchSound(true);
    change({ isRunning: true });
    change({ isRunning: false });
    expect(heard()).toBe(0);
});

test.each([
    ['a phone stops', false, 0],
    ['a browser plays on', true, FOREST_LAYERS],
])('away from the front, %s', (_, canPlayAway, layers) => {
    const { change, heard } = setUp({ soundOn: true }, canPlayAway);
    change({ isRunning: true });
    change({ isInFront: false });
    expect(heard()).toBe(layers);
    change({ isInFront: true });
    expect(heard()).toBe(FOREST_LAYERS);
});

test('unplugged headphones stop every layer and turn the switch off', () => {
    const { change, loops, world, heard } = setUp({ soundOn: true });
    change({ isRunning: true });
    loops[0].onHalt();
    expect([world.soundOn, heard()]).toEqual([false, 0]);
});
