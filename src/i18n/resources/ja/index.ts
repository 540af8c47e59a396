import type { english } from '../en';
import { common } from './common';

export const japanese: typeof english = { common };
