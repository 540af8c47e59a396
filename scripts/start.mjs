// The development server, for a phone on the same network and for the browser.
process.env.TEST_STORE ??= '1';
process.argv.splice(2, 0, 'start');

await import('./expo.mjs');
