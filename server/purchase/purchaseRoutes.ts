import type { FastifyPluginAsync } from 'fastify';

import { type Entitlement, storeReceiptSchema } from '@src/core/purchase';

import { parseRequest, Refusal } from '../refusal';
import { receiptChecksFrom } from './storeSettings';

/** Stores nothing, so a receipt can be sent any number of times, from any device. */
export const purchaseRoutes: FastifyPluginAsync<{ env: NodeJS.ProcessEnv }> = async (
    server,
    { env },
) => {
    const checks = await receiptChecksFrom(env);

    server.post('/purchase/verify', async (request): Promise<Entitlement> => {
        const { store, receipt } = parseRequest(storeReceiptSchema, request.body);
        const check = checks[store];
        if (!check) {
            const message = `This server is not set up to check ${store} receipts.`;
            throw new Refusal(503, 'store_not_configured', message);
        }
        const transactionId = await check(receipt);
        return { premium: true, transactionId, verifiedAt: new Date().toISOString() };
    });
};
