import { fixtureText, fixtureValues } from '../../helpers/fixtures';
import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';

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

const VERSION_2_SESSION = {
    subject: { name: '数学 📐', setAt: at('00:50') },
    utcOffsetMinutes: 540,
    stretches: [{}, { utcOffsetMinutes: -480 }],
};

test.each([
    [1, [...ENDED_SESSIONS, { plannedMinutes: 40 }], 45, 1],
    [2, [VERSION_2_SESSION, ...ENDED_SESSIONS, { plannedMinutes: 40 }], 55, 2],
])('device storage of version %i opens whole', async (version, sessions, altitude, queuedCount) => {
    const phone = await openPhone(createMemoryStore(fixtureValues(`device-v${version}.json`)));
    expect(phone.shows()).toEqual([altitude, 'climbing', '27:00']);
    expect(await phone.sessions()).toMatchObject(sessions);
    expect((await phone.logbook.finds()).get('japanese-hare')).toMatchObject({
        count: 2,
        firstMetAt: at('00:10'),
    });
    expect(phone.view()).toMatchObject({ hasDamageNotice: false, queuedCount });
    expect(phone.view().underWay).toMatchObject({ meters: 13, toM: altitude });
    expect(phone.logbook.lastAccount()).toMatchObject({ displayName: 'Mossy Fennec 618' });
    expect(phone.logbook.cursor()).toBe('f8aca7c0-83d1-439a-a062-bbb8af7cec9d.2');
    expect(phone.settings.view.getState()).toMatchObject({
        climbMinutes: 40,
        restMinutes: 10,
        theme: 'dark',
        hasOnboarded: true,
    });
});

test.each([
    [1, ENDED_SESSIONS, 32, 'system'],
    [2, [VERSION_2_SESSION, ...ENDED_SESSIONS, { creditedMinutes: 13 }], 55, 'dark'],
])('a backup file of version %i imports whole', async (version, sessions, meters, theme) => {
    const phone = await openPhone();
    await phone.importText(fixtureText(`backup-v${version}.json`));
    expect(await phone.sessions()).toMatchObject(sessions);
    expect([phone.altitude(), phone.settings.view.getState().theme]).toEqual([meters, theme]);
});
