import type { Landmark } from '@src/core/catalogue/waymarks';
import { formatCount } from '@src/core/format';

import { i18n } from './index';

export const landmarkName = (landmark: Landmark): string => {
    switch (landmark.type) {
        case 'milestone':
            return i18n.t(`milestones.${landmark.id}.name`);
        case 'waymark':
            return i18n.t(`waymarks.${landmark.id}.name`);
        case 'kilometre':
            return i18n.t('ui.kilometreMark', { kilometres: formatCount(landmark.heightM / 1000) });
    }
};
