import { z } from 'zod';

import { seededRandom } from '@src/core/seededRandom';
import type { Session } from '@src/core/sessions/session';

export const FINGERPRINT_LENGTH = 4;

/** A short stand-in for a session's id. Two ids share one about once in 17 million. */
export const fingerprintOf = (id: string): string => {
    const bits = Math.floor(seededRandom(id)() * 2 ** 24);
    return btoa(String.fromCharCode(bits >> 16, (bits >> 8) & 255, bits & 255));
};

/** Metres whose sessions could not be read. They count as height until those sessions come back. */
export const gapSchema = z.object({
    meters: z.int().min(1),
    /** The sessions started within these times. */
    from: z.number(),
    to: z.number(),
    /** Joined. Without them, any session from within the times is taken for a lost one. */
    fingerprints: z.string().optional(),
});

export type Gap = z.infer<typeof gapSchema>;

const mayHold = ({ fingerprints, from, to }: Gap, { id, startedAt }: Session): boolean =>
    fingerprints?.includes(fingerprintOf(id)) ?? (startedAt >= from && startedAt <= to);

/** The gaps once `meters` of this session have arrived, which must not count a second time. */
export const fillGaps = (gaps: readonly Gap[], session: Session, meters: number): Gap[] => {
    let metersLeft = meters;
    return gaps.flatMap((gap) => {
        const filled = mayHold(gap, session) ? Math.min(gap.meters, metersLeft) : 0;
        metersLeft -= filled;
        return filled === gap.meters ? [] : { ...gap, meters: gap.meters - filled };
    });
};
