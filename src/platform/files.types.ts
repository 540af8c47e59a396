export interface PickedFile {
    /** In bytes. Known without reading, so that an oversized file can be refused. */
    size: number;
    /** Call it once: a phone deletes its copy of the file afterwards. */
    readText: () => Promise<string>;
}

/** Resolves to null when the user cancels. */
export type PickTextFile = () => Promise<PickedFile | null>;

export type SaveTextFile = (fileName: string, text: string) => Promise<void>;
