import { Component, createRef, type CSSProperties } from 'react';

import type { ScreenSlotProps } from './ScreenSlot';

const FILL: CSSProperties = {
    display: 'flex',
    flex: 1,
    flexDirection: 'column',
    minHeight: 0,
    outline: 'none',
};

/** Where the user was in a screen. A list forgets its offset only when it leaves the page. */
interface Place {
    focused: Element | null;
    scrolled: { list: Element; offset: number }[];
}

const NOWHERE: Place = { focused: null, scrolled: [] };

const placeIn = (screen: Element, isLeavingPage: boolean): Place => ({
    focused: screen.contains(document.activeElement) ? document.activeElement : null,
    scrolled: (isLeavingPage ? [...screen.querySelectorAll('div')] : [])
        .map((list) => ({ list, offset: list.scrollTop }))
        .filter(({ offset }) => offset > 0),
});

const returnFocus = ({ focused }: Place, screen: HTMLElement): void => {
    const { activeElement } = document;
    if (focused instanceof HTMLElement && focused.isConnected)
        focused.focus({ preventScroll: true });
    // Someone who is moving along the tabs by keyboard stays there.
    else if (!screen.contains(activeElement) && !activeElement?.matches('[role=tab]:focus-visible'))
        screen.focus({ preventScroll: true });
};

/**
 * Keeps the keyboard out of a covered screen, and returns the user to their place in it.
 * A class, because no hook runs before the navigator hides a screen, whose offsets then read 0.
 */
export class ScreenSlot extends Component<ScreenSlotProps> {
    private readonly holder = createRef<HTMLDivElement>();
    private readonly screen = createRef<HTMLDivElement>();
    private place = NOWHERE;

    override componentDidMount() {
        this.coverOrUncover();
    }

    override getSnapshotBeforeUpdate({ isOnTop: wasOnTop }: ScreenSlotProps) {
        const { isOnTop, isDetachable } = this.props;
        if (wasOnTop && !isOnTop && this.screen.current)
            this.place = placeIn(this.screen.current, isDetachable);
        return null;
    }

    override componentDidUpdate({ isOnTop: wasOnTop }: ScreenSlotProps) {
        if (wasOnTop !== this.props.isOnTop) this.coverOrUncover();
    }

    private coverOrUncover() {
        const screen = this.screen.current;
        if (!screen) return;
        const { isOnTop, isDetachable } = this.props;
        screen.inert = !isOnTop;
        if (!isOnTop) {
            if (isDetachable) screen.remove();
            return;
        }
        if (!screen.isConnected) {
            this.holder.current?.append(screen);
            for (const { list, offset } of this.place.scrolled) list.scrollTop = offset;
        }
        returnFocus(this.place, screen);
    }

    // React removes only the outer element, so the inner one may be absent.
    override render() {
        return (
            <div ref={this.holder} style={FILL}>
                <div ref={this.screen} tabIndex={-1} style={FILL}>
                    {this.props.children}
                </div>
            </div>
        );
    }
}
