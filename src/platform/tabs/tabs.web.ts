import type { Tabs } from './tabs';

const WRITER_KEY = 'climb.tab.holder';
const CLOSED_KEY = 'climb.tab.closed';

const tabId = crypto.getRandomValues(new Uint32Array(2)).join('-');

/** What the writer's key read just after this tab claimed it; undefined until it has. */
let writerWhenClaimed: string | null | undefined;

const readWriter = (): string | null => {
    try {
        return localStorage.getItem(WRITER_KEY);
    } catch {
        return writerWhenClaimed ?? null;
    }
};

const mark = (key: string): void => {
    try {
        localStorage.setItem(key, tabId);
    } catch {
        // The saves that follow fail too, and they tell the user.
    }
};

const isWriter = (): boolean => readWriter() === writerWhenClaimed;

const askToStay = (event: BeforeUnloadEvent) => event.preventDefault();

export const tabs: Tabs = {
    isWriter,
    becomeWriter: () => {
        mark(WRITER_KEY);
        writerWhenClaimed = readWriter();
    },
    watch: ({ onWrite, onClose }) => {
        window.addEventListener('storage', ({ key }) =>
            key === CLOSED_KEY ? onClose() : onWrite(key ?? ''),
        );
        window.addEventListener('pagehide', () => {
            if (isWriter()) mark(CLOSED_KEY);
        });
    },
    askBeforeClosing: (hasUnsavedWork) => {
        if (hasUnsavedWork) window.addEventListener('beforeunload', askToStay);
        else window.removeEventListener('beforeunload', askToStay);
    },
};
