// The backend and Expo's development server, for the browser and a phone on the same network.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

// This package has no entry for `import`.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const LOGIN_CHECK_MS = 10_000;

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const { env } = process;
const expoArguments = process.argv.slice(2);
const hasFlag = (pattern) => expoArguments.some((argument) => pattern.test(argument));
const host = env.HOST || (hasFlag(/^--localhost$/) ? '127.0.0.1' : '0.0.0.0');

const freePortFrom = async (port, address) => {
    const probe = createServer().listen(port, address);
    try {
        await once(probe, 'listening');
    } catch (error) {
        // Any other fault is for the real server to explain.
        return error.code === 'EADDRINUSE' ? freePortFrom(port + 1, address) : port;
    }
    await once(probe.close(), 'close');
    return port;
};

/** Resolves to its address. Being forked, it ends when this process does. */
const startBackend = async () => {
    const backend = fork('server/main.ts', {
        cwd: inProject(''),
        execArgv: ['--import', 'tsx'],
        env: { ...env, HOST: host, PORT: env.PORT || (await freePortFrom(3000, host)) },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    backend.on('exit', (code) => process.exit(code ?? 1));
    const [firstLine] = await once(backend.stdout, 'data');
    backend.stdout.pipe(process.stdout);
    for (const handle of [backend, backend.channel, backend.stdout]) handle.unref();
    return new URL(/Listening on (\S+)/.exec(firstLine)[1]);
};

// Found as Expo finds its own, so a phone that can load the app can reach the backend.
const addressOnNetwork = async () =>
    env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    (await lanNetwork().then(
        ({ address }) => address,
        () => '127.0.0.1',
    ));

/** Expo Go on an iPhone opens only its own account's projects, and offline mode hides the login. */
const canUseExpoLogin = async () => {
    const check = spawn(process.execPath, [inProject('scripts/expo.mjs'), 'whoami'], {
        env: { ...env, EXPO_OFFLINE: '0' },
        stdio: 'ignore',
        timeout: LOGIN_CHECK_MS,
    });
    const [exitCode] = await once(check, 'exit');
    return exitCode === 0;
};

env.TEST_STORE ??= '1';
env.EXPO_OFFLINE ??= (await canUseExpoLogin()) ? '0' : '1';
if (env.EXPO_OFFLINE !== '0') {
    console.log('No Expo login in use. Expo Go on an iPhone needs one: run `npx expo login`.');
}
const backendUrl = await startBackend();
if (host === '0.0.0.0' || host === '::') backendUrl.hostname = await addressOnNetwork();
env.EXPO_PUBLIC_API_URL ||= backendUrl.origin;
console.log(`Backend: ${backendUrl.origin}`);

if (!hasFlag(/^(-p|--port)/)) {
    const port = await freePortFrom(Number(env.RCT_METRO_PORT || 8081));
    expoArguments.push('--port', String(port));
}
process.argv.splice(2, Infinity, 'start', ...expoArguments);
await import('./expo.mjs');
