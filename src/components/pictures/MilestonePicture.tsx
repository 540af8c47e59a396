import type { MilestoneId } from '@src/core/catalogue/milestones';

import { KindPicture } from './KindPicture';
import type { PictureOptions } from './Picture';

export const MilestonePicture = ({
    milestoneId,
    ...options
}: PictureOptions & { milestoneId: MilestoneId }) => (
    <KindPicture key={milestoneId} kindId="anvil-cloud" {...options} />
);
