import type { Key, Page } from './page';

const CONTROL = 'a[href], button, input, select, textarea, [tabindex="0"]';

/** `serviceWorker` is absent outside a secure context, such as a home network without HTTPS. */
const features: Partial<Navigator> = navigator;

const isPlainPress = (event: KeyboardEvent): boolean =>
    !(event.repeat || event.isComposing || event.altKey || event.ctrlKey || event.metaKey);

const hasTypedText = (element: Element): element is HTMLInputElement =>
    element instanceof HTMLInputElement && element.type !== 'range' && element.value !== '';

/** The latest first. */
const claims: { key: Key; listener: () => void }[] = [];

const handleKey = (event: KeyboardEvent): void => {
    const claim = claims.find(({ key }) => key === event.key);
    const focused = document.activeElement ?? document.body;
    // A prompt or an ad closes itself on Escape.
    if (!claim || !isPlainPress(event) || document.querySelector('[aria-modal=true]')) return;
    if (claim.key === ' ' && focused.matches(CONTROL)) return;
    event.preventDefault();
    // Escape first leaves a field, so that one slip does not cost what was typed.
    if (hasTypedText(focused)) focused.blur();
    else claim.listener();
};

export const page: Page = {
    layTrailTo: (addressesLeadingTo) => {
        // An entry with a state was made by the app, and already has its past.
        if (history.state !== null) return;
        const [first, ...rest] = addressesLeadingTo(location.pathname);
        history.replaceState({}, '', first);
        for (const address of rest) history.pushState({}, '', address);
    },

    resetAddress: () => history.replaceState({}, '', '/'),

    claimKey: (key, listener) => {
        const claim = { key, listener };
        claims.unshift(claim);
        // In the capture phase, since a text field keeps its keys from bubbling.
        window.addEventListener('keydown', handleKey, true);
        return () => void claims.splice(claims.indexOf(claim), 1);
    },

    onFirstInput: (listener) => window.addEventListener('focusin', listener, { once: true }),

    keepForOffline: () => {
        if (__DEV__) return;
        // Offline, or in a private window, the app goes on with what it has.
        const fetchNewest = () =>
            void features.serviceWorker
                ?.register('/sw.js')
                .then((registration) => registration.update())
                .catch(() => undefined);
        fetchNewest();
        // A tab may stay open for weeks, and its next launch should find the new version waiting.
        document.addEventListener('visibilitychange', () => document.hidden || fetchNewest());
        window.addEventListener('online', fetchNewest);
    },

    loadNewest: () => location.reload(),
};
