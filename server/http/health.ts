import { setTimeout as wait } from 'node:timers/promises';

import type { Store } from '../database/store';
import { Refusal } from '../refusal';

const PATIENCE_MS = 3000;

export const checkHealth = async (store: Store) => {
    const down = new Refusal(503, 'database_down', 'The database does not answer.');
    const fault = await Promise.race([
        store.query({ name: 'health', text: 'select 1', values: [] }).then(
            () => undefined,
            (cause: unknown) => (cause instanceof Refusal ? cause : down),
        ),
        wait(PATIENCE_MS, down, { ref: false }),
    ]);
    if (fault) throw fault;
    return { status: 'ok' };
};
