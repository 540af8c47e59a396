import type { ViewInstance } from 'react-native';

/** Offers a PNG of the view to other apps. It also resolves when the user cancels. */
export type ShareImageOf = (view: ViewInstance, fileStem: string) => Promise<void>;
