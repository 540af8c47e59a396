import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Each fixture was written by the app itself. None ever changes: a new format gets new ones.
export const fixtureText = (name: string) =>
    readFileSync(join(__dirname, '../fixtures', name), 'utf8');

export const fixtureValues = (name: string) =>
    new Map<string, string>(Object.entries(JSON.parse(fixtureText(name))));
