import { buildServer } from './app';
import type { Store } from './database/store';
import { explainFault, rootFaultOf } from './faults';
import { readServerSettings } from './settings';
import { scheduleUpkeep } from './upkeep';

const DRAIN_TIMEOUT_MS = 5000;
const IDLE_CHECK_MS = 50;

const stopRequested = () =>
    new Promise<void>((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
        // A parent that forked this process takes it along, however that parent ends.
        process.channel?.unref();
        process.once('disconnect', resolve);
    });

const serveUntil = async (stop: Promise<void>, store: Store) => {
    const { PORT, HOST } = readServerSettings(process.env);
    const context = { store, now: Date.now };
    const server = await buildServer(process.env, context);
    const address = await server.listen({ port: PORT, host: HOST }).catch((fault: unknown) => {
        throw explainFault(`Cannot listen on HOST ${HOST}, PORT ${PORT}`, fault);
    });
    console.log(`Listening on ${address}`);
    const endUpkeep = scheduleUpkeep(context, server.log);

    await stop;
    // A connection that was busy at the signal would otherwise be kept alive after its answer.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await Promise.all([server.close(), endUpkeep()]);
};

/** Serves until asked to stop, then finishes the open requests and closes the database. */
export const runServer = async (open: () => Promise<Store>): Promise<void> => {
    const stop = stopRequested();
    try {
        const store = await open();
        await serveUntil(stop, store).finally(store.close);
    } catch (fault) {
        console.error(rootFaultOf(fault).message);
        process.exit(1);
    }
};
