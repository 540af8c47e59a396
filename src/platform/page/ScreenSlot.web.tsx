import { type CSSProperties, useLayoutEffect, useRef } from 'react';

import type { ScreenSlotProps } from './ScreenSlot';

const FILL: CSSProperties = {
    display: 'flex',
    flex: 1,
    flexDirection: 'column',
    minHeight: 0,
    outline: 'none',
};

interface ScrollOffset {
    list: Element;
    offset: number;
}

/** An element forgets these when it leaves the page. */
const scrollOffsetsIn = (screen: Element): ScrollOffset[] =>
    Array.from(screen.querySelectorAll('div'), (list) => ({ list, offset: list.scrollTop })).filter(
        ({ offset }) => offset > 0,
    );

/** Keeps the keyboard out of a covered screen, and returns the focus to where it was in it. */
export const ScreenSlot = ({ isOnTop, isDetachable, children }: ScreenSlotProps) => {
    const holder = useRef<HTMLDivElement>(null);
    const slot = useRef<HTMLDivElement>(null);
    const focusWhenCovered = useRef<Element | null>(null);
    const offsets = useRef<ScrollOffset[]>([]);

    useLayoutEffect(() => {
        const screen = slot.current;
        if (!screen) return;
        const { activeElement } = document;
        screen.inert = !isOnTop;
        if (!isOnTop) {
            focusWhenCovered.current = screen.contains(activeElement) ? activeElement : null;
            if (isDetachable) {
                offsets.current = scrollOffsetsIn(screen);
                screen.remove();
            }
            return;
        }
        if (!screen.isConnected) {
            holder.current?.append(screen);
            for (const { list, offset } of offsets.current) list.scrollTop = offset;
        }
        const last = focusWhenCovered.current;
        if (last instanceof HTMLElement && last.isConnected) last.focus({ preventScroll: true });
        // Someone who is moving along the tabs by keyboard stays there.
        else if (
            !screen.contains(activeElement) &&
            !activeElement?.matches('[role=tab]:focus-visible')
        )
            screen.focus({ preventScroll: true });
    }, [isOnTop, isDetachable]);

    // React removes only the outer element, so the inner one may be absent.
    return (
        <div ref={holder} style={FILL}>
            <div ref={slot} tabIndex={-1} style={FILL}>
                {children}
            </div>
        </div>
    );
};
