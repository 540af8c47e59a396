import { useClimbValue } from '@src/components/hooks/useClimbValue';
import { altitudeOf } from '@src/core/timer/readout';

// A single metre changes nothing that an eye can see.
const STEP_METERS = 10;

/** The height that the scenery is drawn for. */
export const useSceneryMeters = (): number =>
    useClimbValue(({ timer }) => Math.floor(altitudeOf(timer) / STEP_METERS) * STEP_METERS);
