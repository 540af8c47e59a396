/** @jest-environment jsdom */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { KINDS } from '@src/core/catalogue/kinds';
import { MILESTONES } from '@src/core/catalogue/milestones';

const ASSETS = join(__dirname, '../../../assets');
const MAX_BYTES = 3600;

// A browser draws far more than the phones' decoders do, so the drawings keep to a plain subset.
const ELEMENTS = /^(svg|defs|g|path|circle|ellipse|(linear|radial)Gradient|stop)$/;
const PAINT = /^(fill|opacity|stroke(-width|-linecap|-linejoin)?|stop-(color|opacity)|offset)$/;
const GEOMETRY =
    /^(xmlns|viewBox|width|height|id|d|c[xy]|r[xy]?|[xy][12]|transform|gradientUnits)$/;

const NUMBER = /-?(\d*\.\d+|\d+)/g;
const NUMBERS_PER_COMMAND: Record<string, number> = {
    m: 2,
    l: 2,
    t: 2,
    h: 1,
    v: 1,
    q: 4,
    s: 4,
    c: 6,
    a: 7,
};

/** Arc flags that run together read as one number here, as they may on a phone. */
const isWholeCommand = (command: string) => {
    const letter = command[0].toLowerCase();
    const numbers = command.match(NUMBER) ?? [];
    if (letter === 'z') return numbers.length === 0;
    const flags = letter === 'a' ? numbers.filter((_, index) => [3, 4].includes(index % 7)) : [];
    return (
        numbers.length > 0 &&
        numbers.length % NUMBERS_PER_COMMAND[letter] === 0 &&
        flags.every((flag) => flag === '0' || flag === '1')
    );
};

const faultsOf = (source: string) => {
    const drawing = new DOMParser().parseFromString(source, 'image/svg+xml');
    const isAllowed = ({ name, value }: Attr) => {
        const gradientId = /^url\(#(.+)\)$/.exec(value)?.[1];
        if (gradientId) return drawing.getElementById(gradientId) !== null;
        if (name === 'd') return value.split(/(?=[a-z])/i).every(isWholeCommand);
        return PAINT.test(name) || GEOMETRY.test(name);
    };
    return Array.from(drawing.querySelectorAll('*')).flatMap(({ tagName, attributes }) => [
        ...(ELEMENTS.test(tagName) ? [] : [tagName]),
        ...Array.from(attributes)
            .filter((attribute) => !isAllowed(attribute))
            .map(({ name, value }) => `${name}="${value}"`),
    ]);
};

test.each([
    ['<text>Fuji</text>', 'text'],
    ['<g>', 'parsererror'],
    ['<path style="fill:red"/>', 'style="fill:red"'],
    ['<path fill="url(#sky)"/>', 'fill="url(#sky)"'],
    ['<path d="M0 0l5"/>', 'd="M0 0l5"'],
    ['<path d="M0 0a5 5 0 015 5"/>', 'd="M0 0a5 5 0 015 5"'],
])('the check refuses %s', (content, fault) => {
    expect(faultsOf(`<svg>${content}</svg>`)).toContain(fault);
});

describe.each([
    ['kinds', KINDS.map(({ id }) => id)],
    ['milestones', [...MILESTONES.map(({ id }) => id), 'unreached']],
])('assets/%s', (folder, ids) => {
    const files = ids.map((id) => `${id}.svg`);
    const read = (file: string) => readFileSync(join(ASSETS, folder, file), 'utf8');

    test('holds a different drawing for each id, and nothing else', () => {
        expect(readdirSync(join(ASSETS, folder)).toSorted()).toEqual(files.toSorted());
        expect(new Set(files.map(read)).size).toBe(files.length);
    });

    test.each(files)('%s is small, square and within the subset', (file) => {
        const source = read(file);
        expect(source).toContain('viewBox="0 0 96 96" width="96" height="96"');
        expect(source.length).toBeLessThanOrEqual(MAX_BYTES);
        expect(faultsOf(source)).toEqual([]);
    });
});
