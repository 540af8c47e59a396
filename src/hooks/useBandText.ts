import { useTranslation } from 'react-i18next';

import type { Kind } from '@src/core/catalogue/kinds';
import { formatBand, formatHeight } from '@src/core/guide/heightText';

/**
 * "Typically 2,400–3,190 m", or for what is beyond the Earth, "Visible from 100 km". Given the
 * altitude of an encounter above the band, it is "Seen far below, at 2,400–3,190 m".
 */
export const useBandText = (kind: Kind, metAtM = 0): string => {
    const { t } = useTranslation();
    const { category, habitatMinM, habitatMaxM } = kind;
    if (category === 'celestial') {
        return t('guide.band.visibleFrom', { height: formatHeight(habitatMinM) });
    }
    const band = formatBand(habitatMinM, habitatMaxM);
    if (metAtM > habitatMaxM) return t('guide.band.farBelow', { band });
    return t(category === 'phenomenon' ? 'guide.band.appears' : 'guide.band.lives', { band });
};
