interface TabWatcher {
    /** Another tab has changed this key. */
    onWrite: (key: string) => void;
    /** The tab that wrote has closed. */
    onClose: () => void;
}

/** Browser tabs share storage without a lock, so only one at a time writes. */
export interface Tabs {
    isWriter: () => boolean;
    becomeWriter: () => void;
    watch: (watcher: TabWatcher) => void;
    /** While true, the browser asks before this tab closes. */
    askBeforeClosing: (hasUnsavedWork: boolean) => void;
}

// A phone runs one copy of the app, and ends it without asking.
export const tabs: Tabs = {
    isWriter: () => true,
    becomeWriter: () => undefined,
    watch: () => undefined,
    askBeforeClosing: () => undefined,
};
