import { kindById, type KindId } from '@src/core/catalogue/kinds';

import { KIND_DRAWINGS } from './kindDrawings';
import { Picture, type PictureOptions } from './Picture';

/** From here up, kinds glow or shine, so they are drawn for a dark ground. */
const NIGHT_FROM_M = 15_000;

export const KindPicture = ({ kindId, ...options }: PictureOptions & { kindId: KindId }) => (
    <Picture
        drawing={KIND_DRAWINGS[kindId]}
        light={(kindById(kindId)?.habitatMinM ?? 0) >= NIGHT_FROM_M ? 'night' : 'day'}
        {...options}
    />
);
