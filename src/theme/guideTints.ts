/** The drawings are made for these grounds, so they are the same in both themes. */
export const pictureTints = {
    day: { tile: '#CFDCE6', silhouette: '#66798A' },
    night: { tile: '#141C3A', silhouette: '#66739F' },
};
