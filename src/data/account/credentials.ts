import { z } from 'zod';

export const credentialsSchema = z.object({
    displayName: z.string(),
    key: z.string(),
    /** Null after the server refused it. The key stays, to sign in again. */
    token: z.string().nullable(),
    /** A deletion was asked for and not answered, so a 401 may mean that it went through. */
    isDeleting: z.boolean(),
});

export type Credentials = z.infer<typeof credentialsSchema>;
