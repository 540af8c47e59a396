export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { card: 14, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** From this window width up, a screen with much to show takes two columns. */
export const WIDE_FROM = 840;
export const wideColumn = { maxWidth: 1120 } as const;

/** Full width on a phone, a centred column on anything wider. */
export const centredColumn = { width: '100%', maxWidth: 520, alignSelf: 'center' } as const;
