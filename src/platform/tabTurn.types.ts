/** Browser tabs share storage without a lock, so one at a time has the turn to write. */
export interface TabTurn {
    isMine: () => boolean;
    take: () => void;
    /** Reports each key that another tab changes. */
    onOtherTabWrite: (listener: (key: string) => void) => void;
    onOtherTabClose: (listener: () => void) => void;
}
