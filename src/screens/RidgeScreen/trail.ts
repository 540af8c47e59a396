import type { RidgeLight } from '@src/core/api';

export interface TrailPlace extends RidgeLight {
    isOwn: boolean;
}

/** One zigzag of the trail: the higher place on the left, the lower on the right. */
export type Switchback = [upper: TrailPlace, lower?: TrailPlace];

/** Everyone from the highest down. Among equals the user comes first, then the names in order. */
export const switchbacksOf = (lights: RidgeLight[], own: RidgeLight): Switchback[] => {
    const places = [own, ...lights]
        .map((light) => ({ ...light, isOwn: light === own }))
        .sort(
            (a, b) =>
                b.cumulativeMeters - a.cumulativeMeters ||
                Number(b.isOwn) - Number(a.isOwn) ||
                (a.displayName < b.displayName ? -1 : 1),
        );
    return places.flatMap((place, index): Switchback[] =>
        index % 2 === 0 ? [[place, places[index + 1]]] : [],
    );
};
