import type { Tint } from '@src/core/records/periodFigures';

import type { Palette } from './palette';

// They differ in lightness as well as hue, which keeps them apart in each kind of colour blindness.
const LIGHT = {
    own: ['#4D93E6', '#BE7852', '#256458', '#7E102B', '#411380', '#A18F22'],
    other: '#8B9299',
};
const DARK = {
    own: ['#70A4D5', '#D0691C', '#A0F1E0', '#D21D46', '#9242D5', '#B8D94B'],
    other: '#6A737C',
};

export const colourOfTint = (tint: Tint, { isDark, text }: Palette): string => {
    const { own, other } = isDark ? DARK : LIGHT;
    if (tint === 'none') return text.accent;
    return tint === 'other' ? other : (own[tint] ?? other);
};
