import type { View } from 'react-native';

/** Offers a PNG of the view to other apps. It also resolves when the user cancels. */
export type ShareImageOf = (view: View, fileStem: string) => Promise<void>;
