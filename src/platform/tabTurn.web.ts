import type { TabTurn } from './tabTurn.types';

const HOLDER_KEY = 'climb.tab.holder';
const CLOSED_KEY = 'climb.tab.closed';

const tabId = crypto.getRandomValues(new Uint32Array(2)).join('-');

/** What the holder key read just after this tab took the turn; undefined until it has. */
let holderWhenTaken: string | null | undefined;

const readHolder = (): string | null => {
    try {
        return localStorage.getItem(HOLDER_KEY);
    } catch {
        return holderWhenTaken ?? null;
    }
};

const mark = (key: string): void => {
    try {
        localStorage.setItem(key, tabId);
    } catch {
        // The saves that follow fail too, and they tell the user.
    }
};

const isMine = (): boolean => readHolder() === holderWhenTaken;

const onOtherTabWrite: TabTurn['onOtherTabWrite'] = (listener) => {
    window.addEventListener('storage', ({ key }) => listener(key ?? ''));
};

window.addEventListener('pagehide', () => {
    if (isMine()) mark(CLOSED_KEY);
});

export const tabTurn: TabTurn = {
    isMine,
    take: () => {
        mark(HOLDER_KEY);
        holderWhenTaken = readHolder();
    },
    onOtherTabWrite,
    onOtherTabClose: (listener) => {
        onOtherTabWrite((key) => {
            if (key === CLOSED_KEY) listener();
        });
    },
};
