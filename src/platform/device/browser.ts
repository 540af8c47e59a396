/** What limits a browser on a phone or tablet, and so what Settings may promise there. */
export interface Browser {
    /** It makes notifications only in a service worker, and may put a hidden tab to sleep. */
    isOnPhone: boolean;
    /** It plays every sound at the device's volume, whatever the page asks for. */
    isVolumeFixed: boolean;
}

export const browser: Browser = { isOnPhone: false, isVolumeFixed: false };
