import { explainFault } from '../faults';
import type { ServerSettings } from '../settings';
import type { Store } from './store';

/** Loads one driver only, so PostgreSQL needs neither WebAssembly nor a native file lock. */
export const openStore = async ({ DATABASE_URL, DATA_DIR }: ServerSettings): Promise<Store> => {
    try {
        if (DATABASE_URL) return await (await import('./postgres')).openPostgres(DATABASE_URL);
        return await (await import('./embedded')).openEmbedded(DATA_DIR);
    } catch (fault) {
        const place = DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`;
        throw explainFault(`Cannot open the database ${place}`, fault);
    }
};
