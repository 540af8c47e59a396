import type { Host } from './host';

const configuredAddress = process.env.EXPO_PUBLIC_API_URL ?? '';

export const host: Host = {
    apiAddress: configuredAddress === '' ? window.location.origin : configuredAddress,
    onOnline: (listener) => window.addEventListener('online', listener),
    // A browser holds each chained timer back by 4 ms, and by a second in a hidden tab.
    giveWay: () =>
        new Promise((resolve) => {
            const { port1, port2 } = new MessageChannel();
            port1.onmessage = () => {
                port1.close();
                resolve();
            };
            port2.postMessage(null);
        }),
};
