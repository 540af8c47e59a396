import type { z } from 'zod';

import { account } from './deviceAccount';

export const getAsClimber = <Answer>(path: string, answer: z.ZodType<Answer>): Promise<Answer> =>
    account.request({ method: 'GET', path, answer });
