import type { Haptics } from './haptics';

export const haptics: Haptics = { tick: () => undefined, buzz: () => false };
