import type { english } from '../en';
import { alertChannels } from './alertChannels';
import { common } from './common';

export const japanese: typeof english = { alertChannels, common };
