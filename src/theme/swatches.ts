/** Raw colours. Components use the palette, which gives them meaning. */
export const swatches = {
    white: '#FFFFFF',
    black: '#000000',
    chalk: { 50: '#FFFDF8', 100: '#F6F2E9', 200: '#EBE4D5', 300: '#DDD4C1' },
    slate: {
        300: '#A9B3BC',
        600: '#535D66',
        700: '#2E373F',
        750: '#252D34',
        800: '#1A2026',
        900: '#101418',
    },
    sand: { 300: '#E3CBA0', 700: '#765420' },
    red: { 100: '#FCE9E5', 300: '#FFAB9E', 700: '#A62A1C', 900: '#3D1B18' },
    green: { 300: '#6BE49B', 700: '#1B6B3D' },
    blue: { 300: '#A6D0FF' },
    amber: { 300: '#FFCB52' },
    veil: { dark: '#05080CA6', light: '#FFFFFF1F', track: '#FFFFFF33' },
} as const;
