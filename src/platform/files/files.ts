import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { typeOfFile } from './fileTypes';

interface PickedFile {
    /** In bytes. Known without reading, so that an oversized file can be refused. */
    size: number;
    /** Call it once: a phone deletes its copy of the file afterwards. */
    readText: () => Promise<string>;
}

export interface Files {
    /** Resolves to null when the user cancels. */
    pickText: () => Promise<PickedFile | null>;
    saveText: (fileName: string, text: string) => Promise<void>;
}

/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED_FOLDER = 'DocumentPicker';
const EXPORT_FOLDER = 'exports';

const removeCacheFolder = (name: string): void => {
    try {
        new Directory(Paths.cache, name).delete();
    } catch {
        // It is not there, or the system will clear it: neither should fail a backup.
    }
};

const pickText: Files['pickText'] = async () => {
    // A file that was refused for its size was never read, so its copy is still there.
    removeCacheFolder(PICKED_FOLDER);
    // Any type, because mail and cloud apps often relabel JSON.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return {
        size: copy.size,
        readText: () => copy.text().finally(() => removeCacheFolder(PICKED_FOLDER)),
    };
};

const saveText: Files['saveText'] = async (fileName, text) => {
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    removeCacheFolder(EXPORT_FOLDER);
    const file = new File(Paths.cache, EXPORT_FOLDER, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, typeOfFile(fileName));
};

export const files: Files = { pickText, saveText };
