import { resolve } from 'node:path';
import { z } from 'zod';

import { DEFAULT_WEB_DIR } from './paths';

const folderSchema = z.string().transform((path) => resolve(path));
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const proxySchema = z.union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
    'Expected the address or range of a proxy, "loopback" or "uniquelocal"',
);

const originSchema = z
    .url({ protocol: /^https?$/, error: 'Expected an origin such as https://example.com' })
    .transform((url) => new URL(url).origin);

const settingsSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    WEB_DIR: folderSchema.default(DEFAULT_WEB_DIR),
    DATA_DIR: folderSchema.prefault('data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'Expected an address that starts with postgres://')
        .optional(),
    RATE_LIMITS: z.enum(['on', 'off']).default('on'),
    TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).optional(),
    CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export const readServerSettings = (env: NodeJS.ProcessEnv): ServerSettings => {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const result = settingsSchema.safeParse(given);
    if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
    return result.data;
};
