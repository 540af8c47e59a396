import type { Billing } from './billing.types';

/** Null in a build with no store. A `Billing` for the real stores takes the place of that null. */
export const billing: Billing | null = null;
