import { type Kind, KINDS } from '../catalogue/kinds';
import { seededRandom } from '../seededRandom';
import { sumOf } from '../sumOf';

const MINUTES_BETWEEN_DRAWS = 5;
const CHANCE_OF_MEETING = 0.6;

/** The kind met at that minute of a session, if any. The seed is fixed, so a kill cannot re-roll it. */
export const drawKind = (
    sessionId: string,
    minute: number,
    altitudeM: number,
): Kind | undefined => {
    if (minute % MINUTES_BETWEEN_DRAWS !== 0) return undefined;
    const random = seededRandom(`${sessionId}/${minute}`);
    if (random() >= CHANCE_OF_MEETING) return undefined;

    const eligible = KINDS.filter(({ habitatMinM }) => habitatMinM <= altitudeM);
    const weightOf = ({ habitatMinM, rarity }: Kind) =>
        (1 + habitatMinM / Math.max(altitudeM, 1)) / rarity;
    let weightToSkip = random() * sumOf(eligible, weightOf);
    return eligible.find((kind) => (weightToSkip -= weightOf(kind)) < 0) ?? eligible.at(-1);
};
