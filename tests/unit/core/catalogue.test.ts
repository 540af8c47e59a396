import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { GEAR } from '@src/core/catalogue/gear';
import { KINDS } from '@src/core/catalogue/kinds';
import { MILESTONES } from '@src/core/catalogue/milestones';
import { landmarksBetween, nextLandmark } from '@src/core/catalogue/waymarks';
import { english } from '@src/i18n/resources/en';
import { japanese } from '@src/i18n/resources/ja';

const idsOf = (entries: readonly { id: string }[]) => entries.map(({ id }) => id);
const ascending = (values: number[]) => values.toSorted((a, b) => a - b);

test('there are 55 kinds, 30 milestones and 12 pieces of gear, with unique ids', () => {
    const lists = [KINDS, MILESTONES, GEAR];
    expect(lists.map((list) => list.length)).toEqual([55, 30, 12]);
    expect(lists.map((list) => new Set(idsOf(list)).size)).toEqual([55, 30, 12]);
});

test('each list rises, and rarity never falls with height', () => {
    for (const values of [
        KINDS.map((kind) => kind.habitatMinM),
        KINDS.map((kind) => kind.rarity),
        MILESTONES.map((milestone) => milestone.heightM),
        GEAR.map((gear) => gear.unlockAtM),
    ]) {
        expect(values).toEqual(ascending(values));
    }
    expect(KINDS.filter((kind) => kind.habitatMaxM <= kind.habitatMinM)).toEqual([]);
});

test('everything has a drawing of its own', () => {
    const files = [
        ...idsOf(KINDS).map((id) => `kinds/${id}.svg`),
        ...idsOf(GEAR).map((id) => `gear/${id}.svg`),
    ];
    const shapesOf = (file: string) =>
        readFileSync(join(__dirname, '../../../assets', file), 'utf8')
            .replace(/ (fill|stroke)="[^"]*"/g, '')
            .match(/<(path|circle|ellipse|rect|polygon)\b[^>]*>/g) ?? [];
    expect(files.filter((file) => shapesOf(file).length < 3)).toEqual([]);
    expect(new Set(files.map((file) => shapesOf(file).join())).size).toBe(files.length);
});

test.each([
    ['English', english, /[a-z]/],
    ['Japanese', japanese, /[ぁ-ヿ一-鿿]/],
])('everything has its own words in %s', (_, { kinds, milestones, gear }, script) => {
    for (const texts of [
        KINDS.map(({ id }) => kinds[id].name),
        KINDS.map(({ id }) => kinds[id].description),
        MILESTONES.map(({ id }) => milestones[id].name),
        MILESTONES.map(({ id }) => milestones[id].message),
        GEAR.map(({ id }) => gear.names[id]),
    ]) {
        for (const text of texts) expect(text).toMatch(script);
        expect(new Set(texts).size).toBe(texts.length);
    }
});

test('above Everest a landmark is never over a kilometre away, and each height has one', () => {
    const heights = landmarksBetween(8848, 400_000).map(({ heightM }) => heightM);
    const gaps = heights.slice(1).map((heightM, position) => heightM - heights[position]);
    expect([Math.min(...gaps) > 0, Math.max(...gaps)]).toEqual([true, 1000]);
    expect(landmarksBetween(0, 8999).every(({ type }) => type === 'milestone')).toBe(true);
    expect(landmarksBetween(0, 400_000).filter(({ type }) => type === 'waymark')).toHaveLength(15);
    expect(nextLandmark(384_400_000)).toEqual({ type: 'kilometre', heightM: 384_401_000 });
});
