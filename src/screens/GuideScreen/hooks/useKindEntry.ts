import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HIGHEST_RARITY, type Kind } from '@src/core/catalogue/kinds';
import { formatCount } from '@src/core/format';
import { useBandText } from '@src/hooks/useBandText';

export interface Sighting {
    /** How often the kind was met. */
    count: number;
    /** It has been found, and its entry never opened. */
    isUnopened: boolean;
}

/** What a tile or a row may say of a kind, and how it opens. A silhouette gets no name. */
export const useKindEntry = (kind: Kind, { count, isUnopened }: Sighting) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const band = useBandText(kind);
    const isFound = count > 0;
    const title = isFound ? t(`kinds.${kind.id}.name`) : t('guide.notFound');
    const sentenceOf = (...words: (string | false)[]) =>
        words.filter(Boolean).join(t('guide.separator'));
    const label = sentenceOf(
        title,
        isUnopened && t('guide.newMark'),
        isFound && t('guide.timesMet', { count, times: formatCount(count) }),
        band,
    );
    const rarity = t('guide.rarity', { rarity: kind.rarity, highest: HIGHEST_RARITY });
    return {
        isFound,
        title,
        band,
        label,
        labelWithRarity: sentenceOf(label, rarity),
        open: () => navigation.navigate('KindDetail', { kindId: kind.id }),
    };
};
