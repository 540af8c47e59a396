import type { Socket } from 'node:net';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorAnswer } from '@src/core/api';

import { rootFaultOf } from '../faults';
import { Refusal, storageFull } from '../refusal';

const UNREADABLE = new Refusal(400, 'invalid_request', 'The request cannot be read.');
const SERVER_FAULT = new Refusal(500, 'server_fault', 'The server failed. Try again later.');

const POSTGRES_DISK_FULL = '53100';

// Fixed words, because the framework's own can quote the request.
const FRAMEWORK_REFUSALS: Partial<Record<string, Refusal>> = {
    FST_ERR_CTP_INVALID_JSON_BODY: new Refusal(400, 'invalid_json', 'The body is not valid JSON.'),
    FST_ERR_CTP_BODY_TOO_LARGE: new Refusal(413, 'body_too_large', 'The body is too large.'),
    FST_ERR_CTP_INVALID_MEDIA_TYPE: new Refusal(415, 'not_json', 'Send application/json.'),
};

const refusalFor = (error: FastifyError | Refusal): Refusal => {
    if (error instanceof Refusal) return error;
    const root = rootFaultOf(error);
    if ('code' in root && root.code === POSTGRES_DISK_FULL) return storageFull();
    const status = error.statusCode ?? 500;
    if (status >= 500) return SERVER_FAULT;
    return (
        FRAMEWORK_REFUSALS[error.code] ?? new Refusal(status, UNREADABLE.code, UNREADABLE.message)
    );
};

const bodyOf = ({ code, message }: Refusal): ErrorAnswer => ({ error: { code, message } });

export const answerError = (
    error: FastifyError | Refusal,
    request: FastifyRequest,
    reply: FastifyReply,
): void => {
    const refusal = refusalFor(error);
    if (refusal === SERVER_FAULT) {
        request.log.error({ req: request, fault: rootFaultOf(error).stack }, 'request failed');
    }
    if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
    reply.code(refusal.status).send(bodyOf(refusal));
};

/** For what is not HTTP at all, has too many headers, or never finishes arriving. */
export const answerBrokenHttp = (_error: Error, socket: Socket): void => {
    const body = JSON.stringify(bodyOf(UNREADABLE));
    const head = [
        'HTTP/1.1 400 Bad Request',
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
    ];
    if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
    socket.destroy();
};
