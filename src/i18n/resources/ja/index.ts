import type { english } from '../en';
import { alertChannels } from './alertChannels';
import { alerts } from './alerts';
import { backup } from './backup';
import { climb } from './climb';
import { common } from './common';
import { faults } from './faults';
import { onboarding } from './onboarding';
import { permission } from './permission';
import { settings } from './settings';
import { ui } from './ui';

export const japanese: typeof english = {
    alertChannels,
    alerts,
    backup,
    climb,
    common,
    faults,
    onboarding,
    permission,
    settings,
    ui,
};
