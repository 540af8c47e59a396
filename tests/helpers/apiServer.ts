import { forkServer } from './serverProcess';

/** A climber who climbed all their metres just now. */
export interface SeededClimber {
    displayName: string;
    meters: number;
    isClimbing?: boolean;
}

interface ApiServerOptions {
    climbers?: SeededClimber[];
    /** Server settings, such as WEB_DIR. */
    env?: Record<string, string>;
}

/** The real server on an in-memory database. It is a child process, so Jest can use it. */
export const startApiServer = async ({ climbers = [], env }: ApiServerOptions = {}) => {
    const server = await forkServer(
        { RATE_LIMITS: 'off', TEST_STORE: '1', ...env },
        { entry: 'tests/helpers/apiServerMain.ts', args: [JSON.stringify(climbers)] },
    );
    const [, copies] = /^Copies at (\S+)/m.exec(server.output());
    return {
        ...server,
        copyDatabase: async () => void (await fetch(`${copies}/copy`)),
        restoreDatabase: async () => void (await fetch(`${copies}/restore`)),
    };
};
