import { resolve } from 'node:path';
import { z } from 'zod';

const settingsSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().min(1).default('127.0.0.1'),
    WEB_DIR: z
        .string()
        .min(1)
        .transform((path) => resolve(path))
        .default(resolve(__dirname, '../dist')),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

export const readServerSettings = (env: NodeJS.ProcessEnv): ServerSettings => {
    const result = settingsSchema.safeParse(env);
    if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
    return result.data;
};
