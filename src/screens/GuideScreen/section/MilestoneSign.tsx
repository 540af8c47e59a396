import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import type { Milestone } from '@src/core/catalogue/milestones';
import { formatHeight } from '@src/core/guide/heightText';
import type { Box } from '@src/core/guide/layout';
import { sectionTints } from '@src/theme/guideTints';
import { skyPalette } from '@src/theme/palette';

import { ChartText } from './ChartText';

interface MilestoneSignProps {
    milestone: Milestone;
    box: Box;
    isReached: boolean;
    onChoose: (milestone: Milestone) => void;
}

/** Below this, the usual padding would break a Japanese name of seven letters. */
const NARROW_SIGN = 90;

const Sign = ({ milestone, box, isReached, onChoose }: MilestoneSignProps) => {
    const { t } = useTranslation();
    const name = t(`milestones.${milestone.id}.name`);
    const height = formatHeight(milestone.heightM);
    return (
        <Tappable
            testID={`milestone-${milestone.id}`}
            label={t(isReached ? 'guide.signReached' : 'guide.signAhead', { name, height })}
            onPress={() => onChoose(milestone)}
            style={[styles.sign, box]}
        >
            <View style={[styles.plate, box.width < NARROW_SIGN && styles.narrowPlate]}>
                <ChartText>{name}</ChartText>
                <View style={styles.heightRow}>
                    {isReached && <Glyph name="flag" size={10} colour={skyPalette.phase.idle} />}
                    <ChartText style={isReached ? styles.reached : styles.ahead}>
                        {height}
                    </ChartText>
                </View>
            </View>
        </Tappable>
    );
};

export const MilestoneSign = memo(Sign);

const styles = StyleSheet.create({
    sign: { position: 'absolute', alignItems: 'flex-start', justifyContent: 'center' },
    plate: {
        maxWidth: '100%',
        paddingHorizontal: 6,
        paddingVertical: 3,
        borderRadius: 7,
        backgroundColor: sectionTints.plate,
    },
    narrowPlate: { paddingHorizontal: 3 },
    heightRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    reached: { color: skyPalette.phase.idle },
    ahead: { fontWeight: '400' },
});
