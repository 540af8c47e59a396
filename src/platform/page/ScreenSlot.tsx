import type { PropsWithChildren, ReactNode } from 'react';

export type ScreenSlotProps = PropsWithChildren<{
    isOnTop: boolean;
    /** Whether it leaves the page while another screen covers it. Its state is kept either way. */
    isDetachable: boolean;
}>;

/** A phone's navigators keep a covered screen out of reach by themselves. */
export const ScreenSlot = ({ children }: ScreenSlotProps): ReactNode => children;
