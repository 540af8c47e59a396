import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import type { Kind } from '@src/core/catalogue/kinds';
import { groupKinds, type GuideFilter } from '@src/core/guide/listing';

import type { Sighting } from '../hooks/useKindEntry';
import { KindRow } from './KindRow';
import { ListScroller } from './ListScroller';

interface KindListProps {
    filter: GuideFilter;
    sightingOf: (kind: Kind) => Sighting;
}

export const KindList = ({ filter, sightingOf }: KindListProps) => {
    const { t } = useTranslation();
    return (
        <ListScroller testID="kind-list">
            {groupKinds(filter, (kind) => sightingOf(kind).isUnopened).map(({ id, kinds }) => (
                <TitledSection
                    key={id}
                    title={id === 'unopened' ? t('guide.unopened') : t(`guide.zones.${id}`)}
                >
                    {kinds.map((kind) => (
                        <KindRow key={kind.id} kind={kind} {...sightingOf(kind)} />
                    ))}
                </TitledSection>
            ))}
        </ListScroller>
    );
};
