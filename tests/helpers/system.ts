/** What a phone's system holds for the app. Like the real one, it outlives the app's process. */
export const createSystem = () => {
    const system = {
        alerts: new Map<string, { at: number; title: string; body: string }>(),
        stages: [] as any[],
        permission: 'granted',
        keychain: null as string | null,
        calls: [] as string[],
        /** Decides for each call, counted from 0, whether it throws. */
        fails: (() => false) as (name: string, position: number) => boolean,
    };
    const call =
        (name: string, effect: (...args: any[]) => any = () => undefined) =>
        async (...args: any[]) => {
            if (system.fails(name, system.calls.push(name) - 1)) throw new Error(`${name} failed`);
            return effect(...args);
        };

    return Object.assign(system, {
        notifier: {
            register: call('register'),
            schedule: call(
                'schedule',
                (at, text) => void system.alerts.set(text.id, { at, ...text }),
            ),
            cancel: call('cancel', (id) => void system.alerts.delete(id)),
            getPermission: call('getPermission', () => system.permission),
            getHindrances: call('getHindrances', () => []),
            requestPermission: call('requestPermission', () => (system.permission = 'granted')),
            onStartNextClimb: jest.fn(),
        },
        lockScreen: { show: call('show', (stages) => void (system.stages = stages)) },
        /** The time of each alert that has yet to ring. */
        pendingAlerts: () =>
            Object.fromEntries(
                [...system.alerts]
                    .filter(([, { at }]) => at > Date.now())
                    .map(([id, { at }]) => [id, at]),
            ),
    });
};
