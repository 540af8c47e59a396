import { seededRandom } from '@src/core/seededRandom';
import { withSubject } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { sumOf } from '@src/core/sumOf';

import { historyOf, MINUTE } from '../../helpers/sessions';
import { online, restart, shown, useServer } from './support';

const { server, newClimber, secondPhoneOf, serverSessions } = useServer();

const byId = (sessions: Session[]) => sessions.toSorted((a, b) => (a.id < b.id ? -1 : 1));

/** Another device's climb can pause and resume within a minute, which the totals do not see. */
const settledPartOf = (session: Session) =>
    session.endedAt === null ? { ...session, stretches: [] } : session;

/** While one device acts, the others' timers stand still, as on locked phones. */
const dropTimers = () => jest.useFakeTimers({ now: Date.now() });

test.each(['a', 'b', 'c', 'd'])(
    'three devices and a server agree in the end, and none says "All synced" falsely (seed %s)',
    async (seed) => {
        const random = seededRandom(seed);
        const below = (limit: number) => Math.floor(random() * limit);
        const first = await newClimber(historyOf(5));
        const phones = [first, await secondPhoneOf(first), await secondPhoneOf(first)];
        await server.copyDatabase();

        /** All that the server held when each device last heard from it. */
        const heard: Session[][] = [];
        const claims: Promise<void>[] = [];
        const falseClaims: unknown[] = [];

        const checkClaim = async (which: number) => {
            const phone = phones[which];
            const { run } = phone.view().timer;
            const asideId = run?.session.state === 'resting' ? undefined : run?.session.id;
            const ended = (sessions: Session[]) =>
                byId(sessions.filter(({ id }) => id !== asideId)).map(settledPartOf);
            const theirs = ended(heard[which]);
            const ours = ended(await phone.sessions());
            try {
                expect(ours).toEqual(theirs);
            } catch (error) {
                falseClaims.push(error.message);
            }
        };

        const connect = (which: number) => {
            const { network, sync } = phones[which];
            network.decide = () => (['requestLost', 'replyLost'] as const)[below(7)] ?? 'delivered';
            network.onAnswer = async (answer) => {
                heard[which] = await serverSessions(phones[which]);
                return answer;
            };
            sync.view.subscribe((view, before) => {
                if (view.state === 'synced' && before.state !== 'synced')
                    claims.push(checkClaim(which));
            });
        };

        const relaunch = async (which: number) => {
            phones[which] = await restart(phones[which], { decide: () => 'requestLost' });
            await phones[which].sync.whenDone();
            connect(which);
        };

        const edits: Session[] = [];
        const edit = async (phone, change: (session: Session) => Session) => {
            const runningId = phone.view().timer.run?.session.id;
            const listed = (await phone.sessions()).filter(({ id }) => id !== runningId);
            const edited = listed
                .slice(-1 - below(4))
                .slice(0, 1)
                .map(change);
            await phone.logbook.merge(edited);
            edits.push(...edited);
        };
        const minutesById = new Map(historyOf(5).map(({ id }) => [id, 25]));

        const climbOn = async (phone) => {
            phone.sleep((1 + below(14)) * MINUTE);
            await phone.tick();
        };
        const steps: ((phone, which: number) => Promise<unknown>)[] = [
            (phone) => phone.start(),
            (phone) => phone.start(),
            climbOn,
            climbOn,
            climbOn,
            (phone) => phone.pause(),
            (phone) => phone.stop(),
            (phone) => edit(phone, (session) => ({ ...session, deleted: true })),
            (phone) =>
                edit(phone, (session) => withSubject(session, `No. ${below(9)}`, Date.now())),
            (phone) => phone.sync.run(),
            (phone) => phone.sync.run(),
            async ({ store, sync }, which) => {
                store.faults.killAtWrite = store.log.writes.length + below(6);
                await sync.run();
                await relaunch(which);
            },
            () => (below(2) ? server.copyDatabase() : server.restoreDatabase()),
        ];

        /** Only the device that runs a climb knows its true length, so that one is asked. */
        const ownIds = [new Set<string>(), new Set<string>(), new Set<string>()];
        const takeStock = async (which: number) => {
            const phone = phones[which];
            ownIds[which].add(phone.view().timer.run?.session.id);
            for (const { id, creditedMinutes } of await phone.sessions())
                if (ownIds[which].has(id)) minutesById.set(id, creditedMinutes);
        };

        for (const which of phones.keys()) await relaunch(which);
        for (let turn = 0; turn < 90; turn++) {
            const which = below(3);
            dropTimers();
            await steps[below(steps.length)](phones[which], which);
            await phones[which].sync.whenDone();
            if (shown(phones[which]).state === 'synced') claims.push(checkClaim(which));
            await Promise.all(claims);
            await takeStock(which);
        }

        for (const [which, phone] of phones.entries()) {
            dropTimers();
            phone.network.decide = online;
            await phone.stop();
            await phone.sync.run();
            await takeStock(which);
        }
        for (const phone of phones) await phone.sync.run();
        await Promise.all(claims);

        const truth = byId(await serverSessions(phones[0]));
        const meters = sumOf([...minutesById.values()], (minutes) => minutes);
        for (const phone of phones) {
            expect([shown(phone).state, phone.altitude()]).toEqual(['synced', meters]);
            expect(byId(await phone.sessions())).toEqual(truth);
        }
        const idsOfDeleted = (sessions: Session[]) =>
            new Set(sessions.filter(({ deleted }) => deleted).map(({ id }) => id));
        expect(idsOfDeleted(truth)).toEqual(idsOfDeleted(edits));
        expect(falseClaims).toEqual([]);
        expect(claims.length).toBeGreaterThan(20);
    },
    180_000,
);
