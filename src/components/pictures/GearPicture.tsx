import type { GearId } from '@src/core/catalogue/gear';

import { GEAR_DRAWINGS } from './gearDrawings';
import { Picture, type PictureOptions } from './Picture';

export const GearPicture = ({ gearId, ...options }: PictureOptions & { gearId: GearId }) => (
    <Picture drawing={GEAR_DRAWINGS[gearId]} light="day" {...options} />
);
