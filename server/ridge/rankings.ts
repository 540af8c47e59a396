import { sql } from 'drizzle-orm';

import type { RankedClimber, RankingScope, RidgeAnswer } from '@src/core/api';

import { rankingDayOf, type ServiceContext } from '../context';
import { constant, onlyRowOf, statement } from '../database/statement';
import { boardOn, isOnBoard } from './boards';
import { rankOf } from './histogram';

const TOP_COUNT = 100;

type Rival = Omit<RankedClimber, 'rank'>;

interface Standing {
    meters: number;
    rank: number;
    top: Rival[] | null;
    above: Rival | null;
}

// One statement reads one snapshot, so the own rank always agrees with the list.
const readStanding = statement<{ id: string; scope: RankingScope; period: number }, Standing>(
    'read_standing',
    (given) => {
        const onBoard = isOnBoard(given('scope'), given('period'));
        const rivals = sql`
            select (select display_name from profiles where id = profile_id) as "displayName", meters
            from scores where ${onBoard}`;
        return sql`
            select own.meters::float8, ${rankOf(onBoard, sql`own.meters`)} as rank,
                (select json_agg(best) from (
                    ${rivals} and meters > 0
                    order by meters desc, profile_id limit ${constant(TOP_COUNT)}
                ) as best) as top,
                (select to_json(nearest) from (
                    ${rivals} and meters > own.meters order by meters, profile_id desc limit 1
                ) as nearest) as above
            from (
                select coalesce(sum(meters), 0)::bigint as meters
                from scores where profile_id = ${given('id')} and ${onBoard}
            ) as own`;
    },
);

export const readRanking = async (
    { store, now }: ServiceContext,
    id: string,
    scope: RankingScope,
): Promise<Omit<RidgeAnswer, 'lights'>> => {
    const board = boardOn(scope, rankingDayOf(now()));
    const { top, above, ...own } = onlyRowOf(await readStanding(store, { id, ...board }));
    const ranked = (top ?? []).map((rival, _, rivals) => ({
        rank: rivals.findIndex(({ meters }) => meters === rival.meters) + 1,
        ...rival,
    }));
    return { ranking: { top: ranked, own }, above };
};
