import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBackup } from '@src/core/backup';
import { findsOf } from '@src/storage/history/historyView';
import { readSettings } from '@src/storage/settingsStorage';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';

// The fixtures were written by the app itself. They never change: a new format gets new ones.
const fixture = (name: string) => readFileSync(join(__dirname, '../../fixtures', name), 'utf8');

const at = (time: string) => Date.parse(`2027-01-06T${time}:00+09:00`);

const ENDED_SESSIONS = [
    {
        state: 'done',
        endedAt: at('00:15'),
        creditedMinutes: 25,
        backgroundMinutesCredited: 25,
        deleted: false,
        encounters: [
            { kindId: 'japanese-beech', altitudeM: 5 },
            { kindId: 'japanese-hare', altitudeM: 20, metAt: at('00:10') },
        ],
    },
    {
        state: 'stopped',
        creditedMinutes: 7,
        deleted: true,
        stretches: [
            { from: at('00:30'), to: at('00:34') },
            { from: at('00:44'), to: at('00:47') },
        ],
        encounters: [{ kindId: 'japanese-hare', altitudeM: 30 }],
    },
];

beforeEach(() => jest.useFakeTimers({ now: at('01:00') }));

test('device storage of version 1 opens whole', async () => {
    const store = createMemoryStore(new Map(Object.entries(JSON.parse(fixture('device-v1.json')))));
    const phone = await openPhone(store);
    expect(phone.shows()).toEqual([45, 'climbing', '27:00']);
    expect(await phone.sessions()).toMatchObject([...ENDED_SESSIONS, { plannedMinutes: 40 }]);
    expect((await phone.logbook.read(findsOf)).get('japanese-hare')).toEqual({
        count: 2,
        firstMetAt: at('00:10'),
    });
    expect(await phone.logbook.read(({ index }) => index.pages[0].queued)).toBe(1);
    expect(phone.logbook.get()).toMatchObject({
        hasDamageNotice: false,
        sync: { displayName: 'Mossy Fennec 618' },
    });
    expect(await readSettings(store)).toMatchObject({
        climbMinutes: 40,
        restMinutes: 10,
        theme: 'dark',
        hasOnboarded: true,
    });
});

test('a backup file of version 1 imports whole', async () => {
    const phone = await openPhone();
    expect(await phone.logbook.merge(parseBackup(fixture('backup-v1.json')))).toBe(32);
    expect(await phone.sessions()).toMatchObject(ENDED_SESSIONS);
});
