export interface Axis {
    floor: number;
    ceiling: number;
    /** Evenly spaced round numbers, from the floor to the ceiling. */
    ticks: number[];
}

const MOST_SECTIONS = 4;
const ROUND_FACTORS = [1, 2, 5];

/** The finest axis of round numbers that holds both values. It is never flat. */
export const axisBetween = (lowest: number, highest: number): Axis => {
    for (let power = 10; ; power *= 10) {
        for (const step of ROUND_FACTORS.map((factor) => factor * power)) {
            const floor = Math.floor(lowest / step) * step;
            const sections = Math.max(2, Math.ceil((highest - floor) / step));
            if (sections > MOST_SECTIONS) continue;
            const ticks = Array.from({ length: sections + 1 }, (_, nth) => floor + nth * step);
            return { floor, ceiling: floor + sections * step, ticks };
        }
    }
};
