import { z } from 'zod';

/** Takes a value of one version to the next. It throws if the value is not of its version's shape. */
export type Migration = (older: unknown) => unknown;

export class NewerVersionError extends Error {
    constructor() {
        super('The data is from a newer version of the app');
    }
}

const versionedSchema = z.object({ version: z.int().min(1) });

/**
 * Brings a stored value to today's version, ready for today's schema. `migrations[0]` takes
 * version 1 to 2, and so on. It throws for a value with no version.
 */
export const migrate = (stored: unknown, migrations: readonly Migration[]): unknown => {
    const { version } = versionedSchema.parse(stored);
    if (version > migrations.length + 1) throw new NewerVersionError();
    return migrations.slice(version - 1).reduce((value, migration) => migration(value), stored);
};
