import { Landscape } from '@src/components/scenery/Landscape';

import { useSceneryMeters } from '../ground';

/** Fills its parent, from the sky's tint at the top edge to the ground's at the bottom. */
export const ClimbScene = () => <Landscape meters={useSceneryMeters()} />;
