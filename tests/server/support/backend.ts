import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';

import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, InjectOptions } from 'fastify';

import * as api from '@src/core/api';
import type { Session } from '@src/core/sessions/session';
import { toWireSession, wireSessionSchema } from '@src/core/sessions/wire';

import { buildServer } from '../../../server/app';
import type { ServiceContext } from '../../../server/context';
import { storeOnPglite } from '../../../server/database/embedded';
import { openPostgres } from '../../../server/database/postgres';
import type { Store } from '../../../server/database/store';
import { createDatabase, runSql } from '../../helpers/postgresCluster';
import { seedClimber } from '../../helpers/seedClimber';
import { T0 } from '../../helpers/sessions';

export const { TEST_CLUSTER_URL } = process.env;

/** Opens an empty database of the kind under test, or one restored from a dump. */
export const openTestStore = async (dump = ''): Promise<Store> => {
    if (!TEST_CLUSTER_URL) {
        const client = await PGlite.create();
        await client.exec(`${dump}; reset all`);
        return storeOnPglite(client);
    }
    const url = await createDatabase(TEST_CLUSTER_URL);
    await runSql(url, dump);
    return openPostgres(url);
};

const readChanges = (answer: unknown) => {
    const changes = api.changesSchema.parse(answer);
    return { ...changes, sessions: wireSessionSchema.array().parse(changes.sessions) };
};

/** One signed-in device. Every answer is checked against the schema that the app uses. */
export class Climber {
    constructor(
        private readonly server: FastifyInstance,
        readonly account: api.SignInAnswer,
    ) {}

    get name() {
        return this.account.profile.displayName;
    }

    send(method: InjectOptions['method'], url: string, body?: object | string, headers = {}) {
        const authorization = `Bearer ${this.account.token}`;
        return this.server.inject({ method, url, body, headers: { authorization, ...headers } });
    }

    private async expectOk(...request: Parameters<Climber['send']>) {
        const response = await this.send(...request);
        assert.equal(response.statusCode, 200, response.body);
        return response.json();
    }

    async sync(sessions: Session[] = [], climbingSecondsLeft?: number) {
        const body = { sessions: sessions.map(toWireSession), climbingSecondsLeft };
        return api.syncAnswerSchema.parse(await this.expectOk('POST', '/sessions/sync', body));
    }

    /** A whole sync in one request. Its changes are read as sessions. */
    async exchange(after: string | null, sessions: Session[] = []) {
        const body = { sessions: sessions.map(toWireSession), after };
        const answer = await this.expectOk('POST', '/sessions/sync', body);
        const { totals, changes } = api.syncAnswerSchema.parse(answer);
        return { totals, ...readChanges(changes) };
    }

    /** Syncs, and returns the cumulative, week and day metres once the rankings agree. */
    async figures(...sessions: Session[]) {
        const { profile } = await this.sync(sessions);
        const figures = [profile.cumulativeMeters, profile.weekMeters, profile.dayMeters];
        const ranked = await Promise.all(api.RANKING_SCOPES.map((scope) => this.rankings(scope)));
        assert.deepEqual(
            ranked.map(({ own }) => own.meters),
            figures,
        );
        return figures;
    }

    async changes(after?: string) {
        const url = after === undefined ? '/sessions' : `/sessions?after=${after}`;
        return readChanges(await this.expectOk('GET', url));
    }

    async lights() {
        return api.nearbyAnswerSchema.parse(await this.expectOk('GET', '/ridge/nearby')).lights;
    }

    async ridge(scope: api.RankingScope) {
        return api.ridgeAnswerSchema.parse(await this.expectOk('GET', `/ridge?scope=${scope}`));
    }

    async rankings(scope: api.RankingScope) {
        const answer = await this.expectOk('GET', `/rankings?scope=${scope}`);
        return api.rankingsAnswerSchema.parse(answer);
    }
}

export class Backend implements ServiceContext {
    store!: Store;
    server!: FastifyInstance;
    time = T0;
    now = () => this.time;
    private seededCount = 0;

    /** Another instance on the same database and clock. */
    instance(env: Record<string, string> = {}) {
        return buildServer({ RATE_LIMITS: 'off', ...env } as NodeJS.ProcessEnv, this);
    }

    signIn(body: object, server = this.server) {
        return server.inject({ method: 'POST', url: '/auth/sign-in', body });
    }

    /** A new account, or another device of the account with that key. */
    async join(key?: string, server = this.server) {
        const response = await this.signIn(key ? { key } : { create: true }, server);
        return new Climber(server, api.signInAnswerSchema.parse(response.json()));
    }

    async joinAt(meters: number) {
        const displayName = `Climber ${++this.seededCount}`;
        return new Climber(this.server, await seedClimber(this, { displayName, meters }));
    }

    async rows(text: string): Promise<any[]> {
        return ((await this.store.orm.execute(sql.raw(text))) as any).rows;
    }

    /** Copies the accounts, and returns the function that puts that copy back. */
    async backUp() {
        const tables = ['profiles', 'tokens', 'sessions', 'scores', 'score_counts'];
        for (const table of tables) await this.rows(`create table old_${table} as table ${table}`);
        return async () => {
            await this.rows('truncate profiles, score_counts cascade');
            for (const table of tables) {
                await this.rows(`insert into ${table} table old_${table}`);
                await this.rows(`drop table old_${table}`);
            }
        };
    }

    async reset() {
        this.time = T0;
        await this.rows('truncate profiles, score_counts, deleted_secrets cascade');
    }
}

/** One server per file, emptied before each test, with the clock at noon on a Wednesday in Tokyo. */
export const useBackend = () => {
    const backend = new Backend();
    before(async () => {
        backend.store = await openTestStore();
        backend.server = await backend.instance();
    });
    beforeEach(() => backend.reset());
    after(() => backend.store.close());
    return backend;
};

export const assertRefused = (
    response: { statusCode: number; body: string },
    status: number,
    code: string,
) => {
    const { error } = api.errorAnswerSchema.parse(JSON.parse(response.body));
    assert.deepEqual([response.statusCode, error.code], [status, code]);
};

export const tokyo = (time: string) => Date.parse(`${time}+09:00`);
export const times = <Item>(count: number, make: (position: number) => Item) =>
    Array.from({ length: count }, (_, position) => make(position));
