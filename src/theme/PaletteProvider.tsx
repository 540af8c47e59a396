import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@src/core/settings';

import { darkPalette, lightPalette, type Palette } from './palette';

const PaletteContext = createContext(lightPalette);

export const PaletteProvider = ({
    choice,
    children,
}: PropsWithChildren<{ choice: Settings['theme'] }>) => {
    const systemScheme = useColorScheme();
    const scheme = choice === 'system' ? systemScheme : choice;
    return (
        <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
            {children}
        </PaletteContext>
    );
};

export const usePalette = (): Palette => use(PaletteContext);
