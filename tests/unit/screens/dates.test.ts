import { dayOf } from '@src/core/calendar';
import { applyLanguage } from '@src/i18n';
import { formatDate, formatTime } from '@src/i18n/dates';
import { startText } from '@src/screens/RecordsScreen/dayText';

import { sessionOf } from '../../helpers/sessions';
import { moveTo } from '../../helpers/timeZone';

const mockCalendar = { uses24hourClock: false };
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageCode: 'en' }],
    getCalendars: () => [mockCalendar],
}));

const inTokyo = (time: string) => Date.parse(`2027-01-06T${time}:00+09:00`);

beforeEach(() => {
    moveTo('Asia/Tokyo');
    applyLanguage('en');
    mockCalendar.uses24hourClock = false;
});
afterAll(() => moveTo());

test.each([
    ['00:05', '12:05 AM', '午前0:05', '0:05'],
    ['11:59', '11:59 AM', '午前11:59', '11:59'],
    ['12:00', '12:00 PM', '午後0:00', '12:00'],
    ['14:25', '2:25 PM', '午後2:25', '14:25'],
])('%s follows the language and the clock setting', (time, english, japanese, fullDay) => {
    expect(formatTime(inTokyo(time))).toBe(english);
    applyLanguage('ja');
    expect(formatTime(inTokyo(time))).toBe(japanese);
    mockCalendar.uses24hourClock = true;
    expect(formatTime(inTokyo(time))).toBe(fullDay);
});

test('a date and a time follow the device to another zone and language', () => {
    const read = () => [formatDate(inTokyo('14:25'), 'fullDate'), formatTime(inTokyo('14:25'))];
    expect(read()).toEqual(['January 6, 2027', '2:25 PM']);
    moveTo('America/Los_Angeles');
    expect(read()).toEqual(['January 5, 2027', '9:25 PM']);
    applyLanguage('ja');
    expect(read()).toEqual(['2027年1月5日', '午後9:25']);
});

test('a row in Records has the date and time of the place where it was climbed', () => {
    const startedAt = inTokyo('12:20');
    const rows = [345, -480].map((utcOffsetMinutes) =>
        startText(sessionOf(1, { startedAt, utcOffsetMinutes }), dayOf(startedAt, 540)),
    );
    expect(rows).toEqual(['Wed, Jan 6, 9:05 AM', 'Tue, Jan 5, 7:20 PM']);
});
