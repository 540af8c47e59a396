import type { AudioOutput } from '@src/platform/audio/audio.types';

const mockCalls: unknown[][] = [];
const mockDisk = new Map<string, number>();
const mockFaults = { isDiskFull: false, isModeRefused: false };
const mockListeners = new Set<(status: object) => void>();
const mockPlayer = { isPaused: false };

jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        uri: string;
        constructor(...parts: string[]) {
            this.uri = parts.join('/');
        }
        get exists() {
            return mockDisk.has(this.uri);
        }
        get size() {
            return mockDisk.get(this.uri) ?? 0;
        }
        create(options: object) {
            mockCalls.push(['create', this.uri, options]);
        }
        writeSync(bytes: Uint8Array) {
            mockDisk.set(this.uri, mockFaults.isDiskFull ? 100 : bytes.length);
            if (mockFaults.isDiskFull) throw new Error('No space left');
        }
        moveSync(to: { uri: string }, options: object) {
            mockCalls.push(['moveSync', to.uri, options]);
            mockDisk.set(to.uri, this.size);
            mockDisk.delete(this.uri);
        }
    },
}));

jest.mock('expo-audio', () => {
    const record =
        (name: string) =>
        (...values: unknown[]) =>
            void mockCalls.push([name, ...values]);
    mockCalls.push(['import']);
    return {
        setAudioModeAsync: async (mode: object) => {
            await Promise.resolve();
            if (mockFaults.isModeRefused) throw new Error('No session');
            record('mode is set')(mode);
        },
        createAudioPlayer: (...values: unknown[]) => {
            record('createAudioPlayer')(...values);
            const methods = ['play', 'pause', 'remove', 'release'];
            const player = {
                ...Object.fromEntries(methods.map((name) => [name, record(name)])),
                addListener: (_event: string, listener: (status: object) => void) =>
                    mockListeners.add(listener),
                removeAllListeners: () => mockListeners.clear(),
            };
            return Object.defineProperties(player, {
                volume: { set: record('volume') },
                paused: { get: () => mockPlayer.isPaused },
                loop: { set: record('loop') },
            });
        },
    };
});

const FILE = 'file:///cache/sound/brook-1.wav';

const output = (): AudioOutput => require('@src/platform/audio/audio').audioOutput;

const report = (status: { playing: boolean; error?: string }, isPaused = !status.playing) => {
    mockPlayer.isPaused = isPaused;
    mockListeners.forEach((listener) => listener(status));
};

const request = () => {
    const lifetime = new AbortController();
    const onError = jest.fn();
    const onHalt = jest.fn();
    const loop = output().playLoop('brook', { signal: lifetime.signal, onError, onHalt });
    return { lifetime, onError, onHalt, loop };
};
const play = async () => {
    const { loop, ...rest } = request();
    const [setGain] = await Promise.all([loop, jest.runAllTimersAsync()]);
    return { setGain, ...rest };
};
const callNames = () => mockCalls.map(([name]) => name);

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetModules();
    mockCalls.length = 0;
    mockDisk.clear();
    mockListeners.clear();
    mockFaults.isModeRefused = false;
    mockFaults.isDiskFull = false;
});
afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test('a launch does not load the audio library', () => {
    require('@src/platform/audio/audio');
    expect(mockCalls).toEqual([]);
});

test("before any player, the mode is set to mix with the user's music and to obey the silent switch", async () => {
    await play();
    const [, mode] = mockCalls.find(([name]) => name === 'mode is set');
    expect(mode).toMatchObject({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    expect(callNames().indexOf('mode is set')).toBeLessThan(
        callNames().indexOf('createAudioPlayer'),
    );
});

test('a loop starts silent, follows its gain, and is released when it is no longer wanted', async () => {
    const { setGain, lifetime } = await play();
    expect(mockCalls.slice(0, callNames().indexOf('play'))).toEqual(
        expect.arrayContaining([
            ['volume', 0],
            ['loop', true],
        ]),
    );
    setGain(0.4);
    expect(mockCalls.at(-1)).toEqual(['volume', 0.4]);
    lifetime.abort();
    expect([callNames().at(-1), mockListeners.size]).toEqual(['release', 0]);
});

test('a kept file plays with no rendering, and one of the wrong size is made again', async () => {
    await play();
    const wholeSize = mockDisk.get(FILE);
    mockCalls.length = 0;
    await request().loop;
    expect(callNames()).toEqual(['createAudioPlayer', 'volume', 'loop', 'play']);

    mockDisk.set(FILE, 100);
    await play();
    expect(mockDisk.get(FILE)).toBe(wholeSize);
});

test('a write that fails half way leaves nothing to play, and the next try mends it', async () => {
    mockFaults.isDiskFull = true;
    await expect(play()).rejects.toThrow('No space left');
    expect(mockDisk.has(FILE)).toBe(false);
    expect(callNames()).not.toContain('createAudioPlayer');

    mockFaults.isDiskFull = false;
    await play();
    expect([...mockDisk.keys()]).toEqual([FILE]);
});

test('rendering gives way to timers between slices, and ends when it is not wanted', async () => {
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 1));
    const { loop, lifetime } = request();
    for (let slice = 0; slice < 5; slice += 1) {
        for (let turn = 0; turn < 20; turn += 1) await Promise.resolve();
        expect(jest.getTimerCount()).toBe(1);
        jest.runOnlyPendingTimers();
    }
    lifetime.abort();
    await jest.runAllTimersAsync();
    expect(await loop).toBeNull();
    expect(mockCalls).toEqual([]);
});

test("the player's own errors are passed on", async () => {
    const { onError } = await play();
    report({ playing: true });
    report({ playing: false, error: 'Source error' });
    expect(onError.mock.calls).toEqual([[new Error('The brook sound cannot play: Source error')]]);
});

test('the mode is set once, and tried again only after a failure', async () => {
    mockFaults.isModeRefused = true;
    await expect(play()).rejects.toThrow('No session');
    expect(callNames()).not.toContain('createAudioPlayer');
    mockFaults.isModeRefused = false;
    await play();
    await play();
    await Promise.all([output().playChime('rest-end'), jest.runAllTimersAsync()]);
    expect(callNames().filter((name) => name === 'mode is set')).toHaveLength(1);
});

describe('a pause by the system', () => {
    test('is a halt when it lasts, as with unplugged headphones', async () => {
        const { onHalt } = await play();
        report({ playing: true });
        report({ playing: false });
        jest.runAllTimers();
        expect(onHalt).toHaveBeenCalledTimes(1);
    });

    test.each<[string, (lifetime: AbortController) => void]>([
        ['it plays again', () => report({ playing: true })],
        ['it only waits at the join of the loop', () => report({ playing: false }, false)],
        ['the app turns out to have left the front', (lifetime) => lifetime.abort()],
    ])('is no halt when %s', async (_, follow) => {
        const { onHalt, lifetime } = await play();
        report({ playing: true });
        report({ playing: false });
        follow(lifetime);
        jest.runAllTimers();
        expect(onHalt).not.toHaveBeenCalled();
    });

    test('is no halt before it has played', async () => {
        const { onHalt } = await play();
        report({ playing: false });
        jest.runAllTimers();
        expect(onHalt).not.toHaveBeenCalled();
    });
});

describe('a prepared chime', () => {
    const FREED = ['pause', 'remove', 'release'];
    const ring = async () => {
        await Promise.all([output().prepareChimes(), jest.runAllTimersAsync()]);
        mockCalls.length = 0;
        const hasBegun = output().playChime('climb-end');
        for (let turn = 0; turn < 20; turn += 1) await Promise.resolve();
        return { hasBegun };
    };

    test('plays with no timer and no change of volume, and is freed afterwards', async () => {
        const { hasBegun } = await ring();
        report({ playing: true });
        expect(await hasBegun).toBe(true);
        expect(callNames()).toEqual(['createAudioPlayer', 'play']);
        const [[, source, { updateInterval }]] = mockCalls as any;
        expect(source).toEqual({ uri: 'file:///cache/sound/climb-end-1.wav' });
        // iOS tells of the start only in a report, which must come before the chime is given up.
        expect(updateInterval).toBeLessThan(1_000);
        jest.runAllTimers();
        expect(callNames().slice(2)).toEqual(FREED);
    });

    test('that a silenced Android phone ignores has not begun, and cannot later', async () => {
        const { hasBegun } = await ring();
        report({ playing: false });
        jest.advanceTimersByTime(1_000);
        expect(await hasBegun).toBe(false);
        expect(callNames().slice(2)).toEqual(FREED);
    });

    test("passes on the player's error, and is freed", async () => {
        const { hasBegun } = await ring();
        report({ playing: false, error: 'Source error' });
        await expect(hasBegun).rejects.toThrow('The climb-end chime cannot play: Source error');
        expect(callNames().slice(2)).toEqual(FREED);
    });
});
