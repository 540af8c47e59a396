import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

const KEY = 'K7QM-2XWD-9RTB-4HNC-8VZF-3PJS-6GAE';
const TYPED_KEY = 'w3rt 9kqm 2xwd 4hnc 8vzf 3pjs 6gae';
const TOKEN = 'mJ2u_x0-Token+With.Symbols';
const NAME = 'QuietMarten204';

const envelopes: string[] = [];
let isReachable = true;

const listener = createServer(async (incoming, answer) => {
    if (!isReachable) return void incoming.destroy();
    envelopes.push(Buffer.concat(await incoming.toArray()).toString());
    answer.end('{}');
});

// Jest's React Native has no network of its own.
const fetchThroughNode = (url: string, { method, body }: any) =>
    new Promise((resolve, reject) => {
        request(url, { method, agent: false }, (answer) => {
            answer.resume();
            resolve({ status: answer.statusCode, headers: { get: () => null } });
        })
            .on('error', reject)
            .end(body);
    });

const reports = require('@src/platform/crashReports/crashReports');

const deliveredEvents = async () => {
    await require('@sentry/react-native').getClient().flush();
    return envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
};

beforeAll(() => once(listener.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void listener.close());
beforeEach(() => void envelopes.splice(0));

test('without a DSN the library is never loaded', () => {
    reports.startCrashReports();
    reports.reportError(new Error('unheard'), 'sync');
    expect((globalThis as any).__SENTRY__).toBeUndefined();
});

describe('with a DSN', () => {
    const showRedScreen = jest.fn();

    beforeAll(() => {
        const { port } = listener.address() as AddressInfo;
        process.env.EXPO_PUBLIC_SENTRY_DSN = `http://public@127.0.0.1:${port}/1`;
        let handler = showRedScreen;
        Object.assign(globalThis, {
            __DEV__: false,
            fetch: fetchThroughNode,
            ErrorUtils: {
                getGlobalHandler: () => handler,
                setGlobalHandler: (next: any) => (handler = next),
            },
        });
        // The library starts a housekeeping interval, which would keep Jest waiting.
        jest.spyOn(globalThis, 'setInterval').mockReturnValue(0 as any);
        reports.startCrashReports();
        reports.concealFromReports(KEY, TOKEN, NAME, '');
    });

    test('a report arrives, with no key, token or name anywhere in it', async () => {
        const { addBreadcrumb } = require('@sentry/react-native');
        addBreadcrumb({ type: 'http', data: { url: `/sessions?after=${TOKEN}` } });
        addBreadcrumb({ category: 'ui.click', message: 'BoldOtter117' });
        const text = `${NAME} failed with ${KEY}, ${TYPED_KEY}, ${TOKEN}, Bearer unregistered`;
        reports.reportError(new Error(text), 'sync');

        const [event, ...others] = await deliveredEvents();
        expect(others).toEqual([]);
        expect(event.tags.place).toBe('sync');
        expect(event.exception.values[0].value).toMatch(/^\[concealed] failed with/);
        expect(event.breadcrumbs).toMatchObject([{ data: { url: '/sessions?after=[concealed]' } }]);
        expect(event.user).toBeUndefined();
        for (const secret of [KEY, TYPED_KEY, TOKEN, NAME, 'unregistered', 'BoldOtter117']) {
            expect(envelopes.join()).not.toContain(secret);
        }
    });

    test('an uncaught error is reported and still reaches the platform', async () => {
        const handled = new Promise((resolve) => showRedScreen.mockImplementation(resolve));
        (globalThis as any).ErrorUtils.getGlobalHandler()(new Error('uncaught'), true);
        await handled;
        expect(await deliveredEvents()).toMatchObject([
            { level: 'fatal', exception: { values: [{ value: 'uncaught' }] } },
        ]);
    });

    test('a report that cannot be delivered is dropped', async () => {
        isReachable = false;
        reports.reportError(new Error('lost'), 'sync');
        await deliveredEvents();
        isReachable = true;
        reports.reportError(new Error('later'), 'sync');
        expect(await deliveredEvents()).toMatchObject([
            { exception: { values: [{ value: 'later' }] } },
        ]);
    });
});
