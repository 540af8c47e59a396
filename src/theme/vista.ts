import { between, blend } from './blend';
import { swatches } from './swatches';
import { type Vista, VISTA_STOPS } from './vistaStops';

const combine = <Key extends string, Value>(
    from: Record<Key, Value>,
    to: Record<Key, Value>,
    mix: (from: Value, to: Value, share: number) => Value,
    share: number,
): Record<Key, Value> => {
    const mixed = { ...from };
    for (const key in from) mixed[key] = mix(from[key], to[key], share);
    return mixed;
};

/** The view from a height: a mix of the stop below and the stop above. */
export const vistaAt = (meters: number): Vista => {
    let below = VISTA_STOPS[0];
    for (const above of VISTA_STOPS.slice(1)) {
        if (meters < above.meters) {
            const share = (meters - below.meters) / (above.meters - below.meters);
            return {
                meters,
                tints: combine(below.tints, above.tints, blend, share),
                amounts: combine(below.amounts, above.amounts, between, share),
            };
        }
        below = above;
    }
    return { ...below, meters };
};

/** A shade below the ground, for the tab bar. */
export const bedrockOf = ({ tints }: Vista): string => blend(tints.ground, swatches.black, 0.35);
