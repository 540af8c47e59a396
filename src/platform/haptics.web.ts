import type * as phone from './haptics';

export const cuePhaseChange: typeof phone.cuePhaseChange = () => undefined;
