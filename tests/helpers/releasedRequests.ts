import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { WireSession } from '@src/core/sessions/wire';

interface Recording {
    recordedAt: string;
    exchanges: {
        step: string;
        route: string;
        body?: { sessions?: WireSession[] };
        status: number;
        answer?: unknown;
    }[];
}

/**
 * What the 1.0.0 app sent and the 1.0.0 server answered, from creating an account to deleting it.
 * A value that the server draws stands as its field's name, such as `<cursor>`.
 */
export const { recordedAt: RECORDED_AT, exchanges: RELEASED_EXCHANGES }: Recording = JSON.parse(
    readFileSync(join(__dirname, '../fixtures/requests-v1.json'), 'utf8'),
);
