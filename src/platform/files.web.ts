import { getDocumentAsync } from 'expo-document-picker';

import { download } from './download';
import type { PickTextFile, SaveTextFile } from './files.types';

export const pickTextFile: PickTextFile = async () => {
    // With base64 on, the picker would read the whole file before its size is checked.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    return { size: file.size, readText: () => file.text() };
};

export const saveTextFile: SaveTextFile = (fileName, text) => {
    download(new File([text], fileName, { type: 'application/json' }));
    return Promise.resolve();
};
