import type { TimerPhase } from '@src/core/timer/readout';

import { swatches } from './swatches';

const { white, chalk, slate, sand, red, green, blue, amber, veil } = swatches;

export interface Palette {
    isDark: boolean;
    page: string;
    card: string;
    /** A control that is not chosen, or of second rank. */
    well: string;
    hairline: string;
    scrim: string;
    accent: string;
    dangerSurface: string;
    text: Record<'main' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'success' | 'onSky', string>;
}

export type Ink = keyof Palette['text'];

export const lightPalette: Palette = {
    isDark: false,
    page: chalk[100],
    card: chalk[50],
    well: chalk[200],
    hairline: chalk[300],
    scrim: veil.dark,
    accent: sand[300],
    dangerSurface: red[100],
    text: {
        main: slate[900],
        muted: slate[600],
        accent: sand[700],
        onAccent: slate[900],
        danger: red[700],
        success: green[700],
        onSky: white,
    },
};

export const darkPalette: Palette = {
    isDark: true,
    page: slate[900],
    card: slate[800],
    well: slate[750],
    hairline: slate[700],
    scrim: veil.dark,
    accent: sand[300],
    dangerSurface: red[900],
    text: {
        main: chalk[100],
        muted: slate[300],
        accent: sand[300],
        onAccent: slate[900],
        danger: red[300],
        success: green[300],
        onSky: white,
    },
};

/** The sky follows the altitude, not the theme, so what sits on it has one set of colours. */
export const skyPalette = {
    text: white,
    button: veil.light,
    track: veil.track,
    onPhase: slate[900],
    phase: {
        idle: sand[300],
        climbing: green[300],
        paused: amber[300],
        resting: blue[300],
    } satisfies Record<TimerPhase, string>,
};
