import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenSlot, type ScreenSlotProps } from '@src/platform/page/ScreenSlot';

const Slot = (props: Omit<ScreenSlotProps, 'isOnTop'>) => (
    <ScreenSlot {...props} isOnTop={useIsFocused()} />
);

/** A tab stays in the page, so that coming back to it needs no new layout. */
export const tabLayout = ({ children }: { children: ReactElement }) => (
    <Slot isDetachable={false}>{children}</Slot>
);

/** Stacked screens share their controls, such as Back, and the page holds only the top one's. */
export const stackedLayout = ({ children }: { children: ReactElement }) => (
    <Slot isDetachable>{children}</Slot>
);
