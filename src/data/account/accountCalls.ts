import { z } from 'zod';

import {
    replaceKeyAnswerSchema,
    signInAnswerSchema,
    type SignInRequest,
    syncAnswerSchema,
} from '@src/core/api';

export const accountCalls = {
    signIn: (body: SignInRequest) =>
        ({ method: 'POST', path: '/auth/sign-in', body, answer: signInAnswerSchema }) as const,
    signOut: { method: 'POST', path: '/auth/sign-out', answer: z.undefined() },
    replaceKey: { method: 'POST', path: '/auth/replace-key', answer: replaceKeyAnswerSchema },
    remove: { method: 'DELETE', path: '/account', answer: z.undefined() },
    /** Changes nothing, and so only tells whether the account is there. */
    probe: {
        method: 'POST',
        path: '/sessions/sync',
        body: { sessions: [] },
        answer: syncAnswerSchema,
    },
} as const;
