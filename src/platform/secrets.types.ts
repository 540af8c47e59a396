/** One text that only this app may read. */
export interface SecretStore {
    read: () => Promise<string | null>;
    /** Null removes it. */
    write: (text: string | null) => Promise<void>;
}

export const SECRET_KEY = 'climb.credentials';
