import { useStore } from 'zustand';

import type { ClimbView } from './climbView';
import { engine } from './engine';

/** The timer changes every second, so select only the value that a component shows. */
export const useClimbStore = Object.assign(
    <Selected>(selector: (view: ClimbView) => Selected): Selected =>
        useStore(engine.view, selector),
    engine.view,
);
