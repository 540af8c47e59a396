import unreached from '@assets/milestones/unreached.svg';
import type { MilestoneId } from '@src/core/catalogue/milestones';

import { MILESTONE_DRAWINGS } from './milestoneDrawings';
import { Picture, type PictureOptions } from './Picture';

/** A scene has no outline to tint, so every milestone still ahead shows the same flag. */
export const MilestonePicture = ({
    milestoneId,
    ...options
}: PictureOptions & { milestoneId: MilestoneId }) => (
    <Picture
        drawing={options.isSilhouette ? unreached : MILESTONE_DRAWINGS[milestoneId]}
        light="day"
        isScene={!options.isSilhouette}
        {...options}
    />
);
