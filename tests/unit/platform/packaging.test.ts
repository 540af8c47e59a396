import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '../../..');
const { dependencies, devDependencies } = require('../../../package.json');

const runNode = (...args: string[]) =>
    JSON.parse(execFileSync(process.execPath, args, { cwd: root, encoding: 'utf8' }));

it('installs with the command only what the server imports', () => {
    const source = readdirSync(path.join(root, 'server'), { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith('.ts'))
        .map((name) => readFileSync(path.join(root, 'server', name), 'utf8'))
        .join();

    expect(Object.keys(dependencies).filter((name) => !source.includes(`'${name}'`))).toEqual([]);
});

it('links every native module, though each is a development dependency', () => {
    const autolinking = (command: string) =>
        runNode(require.resolve('expo/bin/autolinking'), command, '--platform', 'ios', '--json');
    const linked = [
        ...autolinking('resolve').modules.map(({ packageName }) => packageName),
        ...Object.keys(autolinking('react-native-config').dependencies),
    ];
    const native = Object.keys(devDependencies).filter((name) =>
        readdirSync(path.join(root, 'node_modules', name)).some(
            (file) => file === 'ios' || file.endsWith('.podspec'),
        ),
    );

    expect(native).toContain('expo-notifications');
    // A test preset with an ios folder, and the framework itself.
    expect(native.filter((name) => !linked.includes(name))).toEqual(['jest-expo', 'react-native']);
});

it('keeps each icon that the source names or can put together, and no other', () => {
    const source = 'glyph="play" [\'book\', `chevron-${side}`] `${id}-${at}` const pause = stop;';
    const names = ['play', 'play-back', 'book', 'chevron-up', 'chevron-down', 'pause', 'stop'];
    const script = `const { namesUsedIn } = await import('./scripts/fontSubsets.mjs');
        console.log(JSON.stringify(namesUsedIn(...${JSON.stringify([source, names])})));`;

    expect(runNode('--input-type=module', '--eval', script)).toEqual([
        'play',
        'book',
        'chevron-up',
        'chevron-down',
    ]);
});
