import { getDocumentAsync } from 'expo-document-picker';

import { download } from './download';
import type { Files } from './files';
import { typeOfFile } from './fileTypes';

const pickText: Files['pickText'] = async () => {
    // With base64 on, the picker would read the whole file before its size is checked.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    URL.revokeObjectURL(uri);
    return { size: file.size, readText: () => file.text() };
};

const saveText: Files['saveText'] = (fileName, text) => {
    download(new File([text], fileName, { type: typeOfFile(fileName).mimeType }));
    return Promise.resolve();
};

export const files: Files = { pickText, saveText };
