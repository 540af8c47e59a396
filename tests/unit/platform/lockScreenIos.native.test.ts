// Only the native module is replaced, so the calls pass through expo-widgets' own JavaScript.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

let mockIsInstalled = true;
let mockLayout = '';
let mockLive: any[] = [];

const mockActivity = (props: string, staleDate?: number) => {
    const activity = {
        props: JSON.parse(props),
        staleDate,
        update: async (next: string, date?: number) =>
            void Object.assign(activity, { props: JSON.parse(next), staleDate: date }),
        end: async (policy: string) => {
            if (policy === 'immediate') mockLive = mockLive.filter((other) => other !== activity);
        },
    };
    mockLive.push(activity);
    return activity;
};

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: () => (mockIsInstalled ? {} : null),
}));
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
    LiveActivityFactory: class {
        constructor(_name: string, layout: string) {
            mockLayout = layout;
        }
        start = (props: string, _url: string, staleDate?: number) => mockActivity(props, staleDate);
        getInstances = () => mockLive;
    },
}));

const { lockScreen } = require('@src/platform/lockScreen/lockScreen.ios');

const climbing = { phase: 'climbing', headline: 'To 25 m', endsAt: 2_000_000, lengthMs: 1_500_000 };
const resting = { phase: 'resting', headline: 'At 25 m', endsAt: 2_300_000, lengthMs: 300_000 };
const paused = { phase: 'paused', headline: 'At 3 m', endsAt: null, lengthMs: 1_299_001 };

let extensionRuntime = '';

// The script with which Xcode bundles the extension's JavaScript.
beforeAll(() => {
    const folder = mkdtempSync(path.join(tmpdir(), 'widget-'));
    const [root, output] = [path.resolve(__dirname, '../../..'), path.join(folder, 'bundle.js')];
    const script = path.join(root, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
    const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' };
    execFileSync(process.execPath, [script, root, 'ios', output], { env, stdio: 'pipe' });
    extensionRuntime = readFileSync(output, 'utf8');
    rmSync(folder, { recursive: true });
}, 300_000);

/** Runs the layout's text as the extension does, where nothing of the app exists. */
const render = (isStale: boolean) => {
    const script = `${extensionRuntime}\n;__expoWidgetLayout = (${mockLayout});
        JSON.stringify(__expoWidgetRender(props, { isStale }).banner)`;
    return runInNewContext(script, { props: mockLive[0].props, isStale });
};

beforeEach(() => {
    mockIsInstalled = true;
    mockLive = [];
});

test('a climb counts down by itself, and turns to the rest once it is stale', async () => {
    await lockScreen.show([climbing, resting]);

    expect(mockLive.map(({ staleDate }) => staleDate)).toEqual([2_000_000]);
    expect(render(false)).toContain('"timerInterval":{"lower":500000,"upper":2000000}');
    expect(render(false)).toContain('To 25 m');
    expect(render(true)).toContain('"timerInterval":{"lower":2000000,"upper":2300000}');
    expect(render(true)).toContain('At 25 m');
});

test('a pause stills the same activity', async () => {
    await lockScreen.show([climbing, resting]);
    const [started] = mockLive;
    await lockScreen.show([paused]);

    expect(mockLive).toEqual([started]);
    expect(started.staleDate).toBeUndefined();
    expect(render(false)).toContain('21:40');
    expect(render(false)).not.toContain('timerInterval');
});

test('activities of earlier launches become one, and none once the timer is idle', async () => {
    ['{}', '{}'].forEach((props) => mockActivity(props));
    await lockScreen.show([resting]);
    expect(mockLive.map(({ props }) => props.present.headline)).toEqual(['At 25 m']);
    await lockScreen.show([]);
    expect(mockLive).toEqual([]);
});

test('without the module, as in Expo Go, it does nothing', async () => {
    mockIsInstalled = false;
    await lockScreen.show([climbing, resting]);
    expect(mockLive).toEqual([]);
});
