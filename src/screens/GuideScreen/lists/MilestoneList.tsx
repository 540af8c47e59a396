import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { TitledSection } from '@src/components/layout/TitledSection';
import { MILESTONES, milestonesCrossed } from '@src/core/catalogue/milestones';
import { NAMED_LANDMARKS } from '@src/core/catalogue/waymarks';

import { LandmarkSummary } from '../components/LandmarkSummary';
import { useDaysReached } from '../hooks/useDaysReached';
import { ListScroller } from './ListScroller';

/** The rows need only the altitude, so they are drawn at once and the dates follow. */
export const MilestoneList = ({ altitudeM }: { altitudeM: number }) => {
    const { t } = useTranslation();
    const days = useDaysReached(
        NAMED_LANDMARKS.map(({ heightM }) => heightM).filter((heightM) => heightM <= altitudeM),
    );
    const reached = milestonesCrossed(0, altitudeM).length;
    return (
        <ListScroller testID="milestone-list">
            <ReadProblem query={days} />
            <TitledSection
                title={t('guide.milestoneProgress', { reached, total: MILESTONES.length })}
            >
                {NAMED_LANDMARKS.map((landmark) => (
                    <View key={landmark.id} testID={`${landmark.type}-row-${landmark.id}`}>
                        <LandmarkSummary
                            landmark={landmark}
                            toGoM={Math.max(0, landmark.heightM - altitudeM)}
                            reachedOn={days.data?.get(landmark.heightM)}
                        />
                    </View>
                ))}
            </TitledSection>
        </ListScroller>
    );
};
