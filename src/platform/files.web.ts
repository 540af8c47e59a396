import { getDocumentAsync } from 'expo-document-picker';

import type { PickTextFile, SaveTextFile } from './files.types';

/** Safari fetches a download's address some time after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

export const pickTextFile: PickTextFile = async () => {
    // With base64 on, the picker would read the whole file before its size is checked.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    return { size: file.size, readText: () => file.text() };
};

export const saveTextFile: SaveTextFile = (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
    return Promise.resolve();
};
