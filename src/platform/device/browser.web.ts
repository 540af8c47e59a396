import type { Browser } from './browser';

const { userAgent, maxTouchPoints } = navigator;

// An iPad calls itself a Mac, and no Mac has a touch screen.
const isOnIos =
    /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);

export const browser: Browser = {
    isOnPhone: isOnIos || userAgent.includes('Android'),
    get isVolumeFixed() {
        const probe = document.createElement('audio');
        probe.volume = 0.5;
        return isOnIos || probe.volume !== 0.5;
    },
};
