import { useCallback, useEffect, useState } from 'react';

import { phaseOf } from '@src/core/timer/readout';

import { onRestStartInFront } from './restStart';
import { useClimbStore } from './useClimbStore';

/** Opens when a rest starts in front, and stays shut once it is closed or that rest is over. */
export const useAdBreak = (): { isOpen: boolean; close: () => void } => {
    const [isOpen, setIsOpen] = useState(false);
    const close = useCallback(() => setIsOpen(false), []);

    useEffect(() => onRestStartInFront(() => setIsOpen(true)), []);
    const isResting = useClimbStore(({ timer }) => phaseOf(timer) === 'resting');
    if (isOpen && !isResting) setIsOpen(false);

    return { isOpen: isOpen && isResting, close };
};
