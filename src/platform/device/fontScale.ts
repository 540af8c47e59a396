import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** How much larger than usual the user has asked for text to be. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** What to add to a text's style so that it follows that scale. A phone does so by itself. */
export const useScaledFont: (style: StyleProp<TextStyle>, most: number) => TextStyle | null = () =>
    null;
