// The tabs and Climb. A browser fetches them at once, but runs them only when onboarding is over.
import { Stack } from './Stack';

export const screens = { Stack: () => Stack };
