// Cuts the two fonts down to what the source uses. Metro puts these in place of the libraries' files.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = resolve(`${ICONS}/Fonts/Ionicons.ttf`);
const ICON_CODES = resolve(`${ICONS}/glyphmaps/Ionicons.json`);
const DISPLAY_FONT = resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');

// Latin-1, the macrons of romanised Japanese, and punctuation. The system's font draws the rest.
const DISPLAY_CHARACTERS = String.fromCodePoint(...Array(0x100).keys()) + 'ĀāĒēĪīŌōŪū–—‘’“”•…−€';

const readSource = async (folder) => {
    const names = await readdir(folder, { recursive: true });
    const code = names.filter((name) => /\.tsx?$/.test(name));
    return (await Promise.all(code.map((name) => readFile(join(folder, name), 'utf8')))).join('\n');
};

/** The names that stand in quotes, or that a template such as `chevron-${side}` can make. */
export const namesUsedIn = (source, names) => {
    const quoted = new Set(source.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
    const templates = (source.match(/(?<=`)(?:[a-z\d-]|\$\{[^}]*\})+(?=`)/g) ?? [])
        .map((template) => template.replace(/\$\{[^}]*\}/g, '.+'))
        .filter((pattern) => /[a-z]-|-[a-z]{3}/.test(pattern))
        .map((pattern) => new RegExp(`^${pattern}$`));
    return names.filter((name) => quoted.has(name) || templates.some((made) => made.test(name)));
};

/** Resolves to the path of each subset, by the path of its original. */
export const writeFontSubsets = async (sourceFolder, outputFolder) => {
    const codes = JSON.parse(await readFile(ICON_CODES, 'utf8'));
    const used = namesUsedIn(await readSource(sourceFolder), Object.keys(codes));
    const icons = String.fromCodePoint(...used.map((name) => codes[name]));
    const subsets = {
        [ICON_CODES]: JSON.stringify(codes, used),
        [ICON_FONT]: await subsetFont(await readFile(ICON_FONT), icons),
        [DISPLAY_FONT]: await subsetFont(await readFile(DISPLAY_FONT), DISPLAY_CHARACTERS, {
            keepFeatures: ['kern', 'tnum'],
        }),
    };

    await mkdir(outputFolder, { recursive: true });
    const paths = new Map();
    for (const [original, content] of Object.entries(subsets)) {
        paths.set(original, join(outputFolder, basename(original)));
        await writeFile(paths.get(original), content);
    }
    return paths;
};
