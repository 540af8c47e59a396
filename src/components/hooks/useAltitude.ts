import { altitudeOf } from '@src/core/timer/readout';

import { useClimbValue } from './useClimbValue';

export const useAltitude = (): number => useClimbValue(({ timer }) => altitudeOf(timer));
