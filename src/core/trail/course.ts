import { seededRandom } from '../seededRandom';

/** The room that the climber takes round the point between the feet, in drawing units. */
export const CLIMBER_BOX = { left: -29, top: -64, width: 58, height: 70 };

type Box = typeof CLIMBER_BOX;

const FOOT_MARGIN = 38;
/** From the last step to the middle of the tent, and to the end of its level pitch. */
const TENT_OFFSET = 56;
const CAMP_WIDTH = 96;
const LONGEST_SPAN = 520;
const STEEPEST = 0.36;

export interface Spot {
    x: number;
    y: number;
}

/** Where a climb's path runs in a frame. All but `scale` is in drawing units, with y downwards. */
export interface Course {
    /** Points per drawing unit. */
    scale: number;
    width: number;
    height: number;
    foot: Spot;
    top: Spot;
    tent: Spot;
    /** The level of the path at any x, also before its foot and past the tent. */
    levelAt: (x: number) => number;
    /** The point at a share of the way from the foot to the top. */
    spotAt: (share: number) => Spot;
}

/** Fits a path into a frame measured in points. Each starting height has a slope of its own. */
export const courseIn = (frameWidth: number, frameHeight: number, fromM: number): Course => {
    // Things shrink more slowly than the frame, so that a low band still shows a person.
    const scale = Math.min(frameWidth / 340, (frameHeight + 110) / 335, frameHeight / 120, 1.6);
    const width = frameWidth / scale;
    const height = frameHeight / scale;
    const span = Math.min(width - FOOT_MARGIN - CAMP_WIDTH, LONGEST_SPAN);
    const foot = { x: (width - span + FOOT_MARGIN - CAMP_WIDTH) / 2, y: height * 0.8 };
    const rise = Math.min(height * 0.29, span * STEEPEST, foot.y + CLIMBER_BOX.top - 2);
    const top = { x: foot.x + span, y: foot.y - rise };

    const random = seededRandom(`course/${fromM}`);
    const turn = 2 * Math.PI * (1 + Math.floor(random() * 3));
    const terracing = 0.45 + random() * 0.35;
    const bulge = (random() - 0.5) * 0.9;

    const levelAt = (x: number): number => {
        if (x < foot.x) return foot.y + height * 0.1 * Math.tanh((foot.x - x) / 260);
        if (x > top.x) {
            const beyond = Math.max(0, x - top.x - CAMP_WIDTH);
            return top.y + rise * 0.5 * (1 - Math.cos(Math.min(Math.PI, beyond / 110)));
        }
        const share = (x - foot.x) / span;
        const bent = share + bulge * share * (1 - share);
        return foot.y - rise * (bent - (terracing * Math.sin(bent * turn)) / turn);
    };
    const spotAt = (share: number): Spot => {
        const x = foot.x + span * share;
        return { x, y: levelAt(x) };
    };
    const tent = { x: top.x + TENT_OFFSET, y: top.y };
    return { scale, width, height, foot, top, tent, levelAt, spotAt };
};

/** A find's room, which is less on a long climb, where the steps lie closer together. */
export const findBox = ({ foot, top }: Course, steps: number): Box => {
    const side = Math.min(34, (6.5 * (top.x - foot.x)) / steps);
    return { left: -side / 2, top: 1 - side, width: side, height: side };
};

/**
 * Where a spot lies, as shares of the frame. The drawn path stretches with the frame at once, while
 * the frame's new size is reported later, so points would leave things off the path meanwhile.
 */
export const anchorOf = ({ width, height }: Course, { x, y }: Spot) =>
    ({ left: `${(100 * x) / width}%`, top: `${(100 * y) / height}%` }) as const;

/** The style that stands a thing's box on a spot. */
export const placed = (course: Course, spot: Spot, box: Box) => ({
    ...anchorOf(course, spot),
    marginLeft: box.left * course.scale,
    marginTop: box.top * course.scale,
    width: box.width * course.scale,
    height: box.height * course.scale,
});
