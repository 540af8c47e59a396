export const between = (from: number, to: number, share: number): number =>
    from + (to - from) * share;

/** Mixes two `#RRGGBB` colours; `share` is how much of the second. */
export const blend = (from: string, to: string, share: number): string => {
    const channels = [1, 3, 5].map((start) => {
        const read = (colour: string) => parseInt(colour.slice(start, start + 2), 16);
        return Math.round(between(read(from), read(to), share))
            .toString(16)
            .padStart(2, '0');
    });
    return `#${channels.join('')}`;
};
