import { kindById, type KindId } from '@src/core/catalogue/kinds';

import { KIND_DRAWINGS } from './kindDrawings';
import { Picture, type PictureOptions } from './Picture';

/** From here up, kinds glow or shine, so they are drawn for a dark ground. */
const NIGHT_FROM_M = 15_000;

/** These would fade into the pale tile of day. */
const WHITE_KINDS = new Set<KindId>([
    'aleutian-avens',
    'anvil-cloud',
    'cirrus',
    'contrail',
    'halo-cloud',
    'hayachine-edelweiss',
    'kitadakeso',
    'rock-ptarmigan',
    'snowball-plant',
]);

const lightOf = (kindId: KindId) => {
    if ((kindById(kindId)?.habitatMinM ?? 0) >= NIGHT_FROM_M) return 'night';
    return WHITE_KINDS.has(kindId) ? 'high' : 'day';
};

export const KindPicture = ({ kindId, ...options }: PictureOptions & { kindId: KindId }) => (
    <Picture drawing={KIND_DRAWINGS[kindId]} light={lightOf(kindId)} {...options} />
);
