import type { TabTurn } from './tabTurn.types';

// A phone runs one copy of the app.
export const tabTurn: TabTurn = {
    isMine: () => true,
    take: () => undefined,
    onOtherTabWrite: () => undefined,
    onOtherTabClose: () => undefined,
};
