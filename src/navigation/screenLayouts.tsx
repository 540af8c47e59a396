import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenSlot, type ScreenSlotProps } from '@src/platform/page/ScreenSlot';

const Slot = (props: Omit<ScreenSlotProps, 'isOnTop'>) => (
    <ScreenSlot {...props} isOnTop={useIsFocused()} />
);

/** A tab stays in the page, so that coming back to it needs no new layout. */
export const keptLayout = ({ children }: { children: ReactElement }) => (
    <Slot isDetachable={false}>{children}</Slot>
);

/** For screens that share controls, such as Back or the sign-in form: the page holds one's only. */
export const detachedLayout = ({ children }: { children: ReactElement }) => (
    <Slot isDetachable>{children}</Slot>
);
