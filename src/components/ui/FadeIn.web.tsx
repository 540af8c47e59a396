import type { PropsWithChildren } from 'react';

/** A short fade is not worth Reanimated's weight in the web bundle. */
export const FadeIn = ({ children }: PropsWithChildren) => children;
