import { and, desc, eq, gt } from 'drizzle-orm';

import type { RankingsAnswer, RankingScope } from '@src/core/api';

import { rankingDayOf, type ServiceContext } from '../context';
import type { Orm } from '../database/store';
import { profiles, scores } from '../database/tables';
import { type Board, boardOn, isOnBoard } from './boards';
import { rankOf } from './histogram';
import { metersOn, readScores } from './scores';

const TOP_COUNT = 100;

const readTop = async (orm: Orm, board: Board) => {
    const best = orm
        .select({ profileId: scores.profileId, meters: scores.meters })
        .from(scores)
        .where(and(isOnBoard(scores, board), gt(scores.meters, 0)))
        .orderBy(desc(scores.meters), scores.profileId)
        .limit(TOP_COUNT)
        .as('best');
    const rows = await orm
        .select({ displayName: profiles.displayName, meters: best.meters })
        .from(best)
        .innerJoin(profiles, eq(profiles.id, best.profileId))
        .orderBy(desc(best.meters), best.profileId);
    return rows.map((row) => ({
        rank: rows.findIndex(({ meters }) => meters === row.meters) + 1,
        ...row,
    }));
};

/** Reads one snapshot, so that the own rank always agrees with the list. */
export const readRankings = (
    { store, now }: ServiceContext,
    profileId: string,
    scope: RankingScope,
): Promise<RankingsAnswer> =>
    store.transact(
        async (orm) => {
            const today = rankingDayOf(now());
            const board = boardOn(scope, today);
            const meters = metersOn(await readScores(orm, profileId, today), board);
            const top = await readTop(orm, board);
            return { top, own: { rank: await rankOf(orm, board, meters), meters } };
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
