import { useTranslation } from 'react-i18next';

import type { Kind } from '@src/core/catalogue/kinds';
import { formatBand, formatHeight } from '@src/core/guide/heightText';

/** "Typically 2,400–3,190 m", or for what is beyond the Earth, "Visible from 100 km". */
export const useBandText = ({ category, habitatMinM, habitatMaxM }: Kind): string => {
    const { t } = useTranslation();
    return category === 'celestial'
        ? t('guide.visibleFrom', { height: formatHeight(habitatMinM) })
        : t('guide.typicalBand', { band: formatBand(habitatMinM, habitatMaxM) });
};
