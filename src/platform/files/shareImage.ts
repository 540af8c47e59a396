import { shareAsync } from 'expo-sharing';
import type { ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a PNG of the view to other apps. It also resolves when the user cancels. */
export type ShareImageOf = (view: ViewInstance, fileStem: string) => Promise<void>;

export const shareImageOf: ShareImageOf = async (view, fileStem) => {
    // Not released here, since the receiving app may read it after the sheet closes.
    const path = await captureRef(
        { current: view },
        { format: 'png', result: 'tmpfile', fileName: fileStem },
    );
    // iOS gives a bare path, and sharing takes only a file URL.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
};
