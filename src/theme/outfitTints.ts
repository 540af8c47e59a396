/** The climber and the camp. Each piece of gear has the colours of its picture. */
export const outfitTints = {
    skin: '#F6C9A3',
    cheek: '#EE9A82',
    ink: '#2F3845',
    trousers: '#41578C',
    teal: '#45C8DC',
    red: '#DC4B3C',
    rust: '#B5432F',
    orange: '#F0862F',
    yellow: '#F7C63F',
    green: '#5C9A68',
    blue: '#3F8FD0',
    steel: '#A9BCCB',
    white: '#FBFAF5',
    light: '#FFE9A3',
    wood: '#8A5F40',
};
