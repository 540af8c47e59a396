/** The drawings are made for these grounds, so they are the same in both themes. */
export const pictureTints = {
    day: { tile: '#CFDCE6', silhouette: '#66798A' },
    /** Deep blue sky, behind what is white. */
    high: { tile: '#4474AC', silhouette: '#C4D8EF' },
    night: { tile: '#141C3A', silhouette: '#66739F' },
};

/** The cross-section is a landscape, and like Climb it does not follow the theme. */
export const sectionTints = {
    /** Behind white text, dark enough over snow. */
    plate: '#0A1220E0',
    axis: '#FFFFFF59',
    flowers: ['#FFF6DC', '#F5A3C7', '#FFD95E'],
    moon: '#E6E3DA',
    moonSeas: '#BDBBB8',
    hull: '#D9DFE8',
    solarPanel: '#4C6FC4',
};

/** The top of each spur of the mountain in metres, and its colour, from the summit down. */
export const FLANK_TINTS: [meters: number, tint: string][] = [
    [8849, '#F7FAFF'],
    [6900, '#DCE7F6'],
    [5400, '#BACBE2'],
    [4150, '#8793A6'],
    [3250, '#7F8B80'],
    [2480, '#7C9A6B'],
    [1850, '#5F9070'],
    [1350, '#467C69'],
    [950, '#5A9468'],
    [650, '#3F7D5C'],
    [430, '#2F6B52'],
    [270, '#4A8754'],
    [160, '#35724B'],
    [85, '#275D42'],
    [32, '#1C4A38'],
    [0, '#12332B'],
];
