// Builds what the package ships: the web app and the server as one file.
// npm runs this for `npm pack` and for an install from git, but also for every install in a checkout.
import { execFileSync } from 'node:child_process';
import { readFileSync, realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = realpathSync(fileURLToPath(new URL('..', import.meta.url)));
const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const isInstallInCheckout =
    command !== 'pack' && command !== 'publish' && realpathSync(startedIn).startsWith(root);

if (!isInstallInCheckout) {
    // A package never carries the test store or this shell's addresses, and the outer npm's
    // settings, such as --global, must not reach the install below.
    const outerSetting =
        /^(TEST_STORE|EXPO_PUBLIC_.*|npm_config_(global|location|prefix|dry_run))$/i;
    const env = Object.fromEntries(
        Object.entries(process.env).filter(([name]) => !outerSetting.test(name)),
    );
    // Standard output is npm's, where `npm pack` names its file.
    const run = (...args) =>
        execFileSync(process.execPath, args, { cwd: root, env, stdio: [0, 2, 2] });
    run('scripts/install.mjs');
    run('scripts/build.mjs');

    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(`${root}/package.json`, 'utf8'));
    await build({
        absWorkingDir: root,
        entryPoints: ['server/main.ts'],
        outfile: 'build/server.cjs',
        bundle: true,
        // The rest goes into the file: of zod, Drizzle and date-fns it needs a small part.
        external: Object.keys(dependencies),
        platform: 'node',
        target: 'node20',
        banner: { js: '#!/usr/bin/env node' },
    });
}
