export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { card: 14, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** Full width on a phone, a centred column on anything wider. */
export const centredColumn = { width: '100%', maxWidth: 520, alignSelf: 'center' } as const;
