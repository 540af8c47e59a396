import { account } from './account';
import { ads } from './ads';
import { alertChannels } from './alertChannels';
import { alerts } from './alerts';
import { backup } from './backup';
import { climb } from './climb';
import { faults } from './faults';
import { gear } from './gear';
import { guide } from './guide';
import { kinds } from './kinds';
import { milestones } from './milestones';
import { news } from './news';
import { onboarding } from './onboarding';
import { permission } from './permission';
import { privacy } from './privacy';
import { purchase } from './purchase';
import { records } from './records';
import { ridge } from './ridge';
import { settings } from './settings';
import { share } from './share';
import { sound } from './sound';
import { subjects } from './subjects';
import { sync } from './sync';
import { trail } from './trail';
import { ui } from './ui';
import { waymarks } from './waymarks';

export const english = {
    account,
    ads,
    alertChannels,
    alerts,
    backup,
    climb,
    faults,
    gear,
    guide,
    kinds,
    milestones,
    news,
    onboarding,
    permission,
    privacy,
    purchase,
    records,
    ridge,
    settings,
    share,
    sound,
    subjects,
    sync,
    trail,
    ui,
    waymarks,
};
