/** Where the browser's clock stands at the start of a test: a Wednesday, 14:00 in Tokyo. */
export const START_TIME = Date.parse('2027-01-06T14:00:00+09:00');

export const seconds = (count: number) => count * 1000;
export const minutes = (count: number) => seconds(count * 60);
export const hours = (count: number) => minutes(count * 60);
