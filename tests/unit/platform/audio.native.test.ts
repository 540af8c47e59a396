const mockCalls: unknown[][] = [];
const mockDisk = new Map<string, number>();
const mockFaults = { isDiskFull: false };
let mockOnStatus: (status: object) => void;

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
        write(bytes: Uint8Array) {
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
            record('mode is set')(mode);
        },
        createAudioPlayer: (...values: unknown[]) => {
            record('createAudioPlayer')(...values);
            const methods = ['play', 'pause', 'remove', 'release'];
            const player = {
                ...Object.fromEntries(methods.map((name) => [name, record(name)])),
                addListener: (_event: string, listener: typeof mockOnStatus) => {
                    mockOnStatus = listener;
                    return { remove: record('stop listening') };
                },
            };
            return Object.defineProperties(player, {
                volume: { set: record('volume') },
                loop: { set: record('loop') },
            });
        },
    };
});

const FILE = 'file:///cache/sound/brook-1.wav';

const request = () => {
    const lifetime = new AbortController();
    const onError = jest.fn();
    const { playLoop } = require('@src/platform/audio');
    return { lifetime, onError, loop: playLoop('brook', { signal: lifetime.signal, onError }) };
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
    mockFaults.isDiskFull = false;
});
afterEach(() => jest.useRealTimers());

test('a launch does not load the audio library', () => {
    require('@src/platform/audio');
    expect(mockCalls).toEqual([]);
});

test('the file is moved into place whole, and the whole mode is set before any player', async () => {
    const { setGain, lifetime } = await play();
    setGain(0.4);
    lifetime.abort();
    expect(mockCalls).toEqual([
        ['create', `${FILE}.part`, { intermediates: true, overwrite: true }],
        ['moveSync', FILE, { overwrite: true }],
        ['import'],
        [
            'mode is set',
            {
                interruptionMode: 'mixWithOthers',
                playsInSilentMode: true,
                shouldPlayInBackground: false,
                shouldRouteThroughEarpiece: false,
                allowsRecording: false,
                allowsBackgroundRecording: false,
            },
        ],
        ['createAudioPlayer', { uri: FILE }, { updateInterval: 3_600_000 }],
        ['volume', 0],
        ['loop', true],
        ['play'],
        ['volume', 0.4],
        ['stop listening'],
        ['pause'],
        ['remove'],
        ['release'],
    ]);
});

test('a kept file plays with no rendering, and one of the wrong size is made again', async () => {
    await play();
    const wholeSize = mockDisk.get(FILE);
    mockCalls.length = 0;
    await request().loop;
    expect(callNames()).toEqual(['mode is set', 'createAudioPlayer', 'volume', 'loop', 'play']);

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
    mockOnStatus({ playing: true, error: null });
    mockOnStatus({ playing: false, error: 'Source error' });
    expect(onError.mock.calls).toEqual([[new Error('The brook sound cannot play: Source error')]]);
});
