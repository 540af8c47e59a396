import { useWhileFocused } from '@src/data/useWhileFocused';
import type { ClimbView } from '@src/state/climbView';
import { useClimbStore } from '@src/state/useClimbStore';

/** A value of the timer, for a screen: it redraws only while that screen is in front. */
export const useClimbValue = <Value>(select: (view: ClimbView) => Value): Value =>
    useWhileFocused(useClimbStore.subscribe, () => select(useClimbStore.getState()));
