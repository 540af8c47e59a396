import { alertChannels } from './alertChannels';
import { common } from './common';

export const english = { alertChannels, common };
