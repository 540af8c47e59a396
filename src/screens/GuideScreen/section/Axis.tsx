import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { MILESTONES } from '@src/core/catalogue/milestones';
import { formatAltitude } from '@src/core/format';
import { formatHeight } from '@src/core/guide/heightText';
import { AXIS_WIDTH } from '@src/core/guide/layout';
import { SCALE_MARKS_M, yOfHeight } from '@src/core/guide/scale';
import { sectionTints } from '@src/theme/guideTints';
import { corner } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { ChartText } from './ChartText';

const X = AXIS_WIDTH / 2;
const MARKER = 28;
const GROUND = yOfHeight(0);

const lineUpTo = (meters: number) => ({
    top: yOfHeight(meters),
    height: GROUND - yOfHeight(meters),
});

const Ruler = memo(() => (
    <View aria-hidden style={StyleSheet.absoluteFill}>
        <View style={[styles.line, lineUpTo(Infinity)]} />
        {MILESTONES.map(({ id, heightM }) => (
            <View key={id} style={[styles.tick, { top: yOfHeight(heightM) - 1 }]} />
        ))}
        {SCALE_MARKS_M.map((meters) => (
            <ChartText key={meters} style={[styles.mark, { top: yOfHeight(meters) - 7 }]}>
                – {formatHeight(meters)}
            </ChartText>
        ))}
    </View>
));
Ruler.displayName = 'Ruler';

/** The scale, coloured as far as the user has climbed, and the marker at that height. */
export const Axis = ({ altitudeM }: { altitudeM: number }) => {
    const { t } = useTranslation();
    const y = yOfHeight(altitudeM);
    return (
        <>
            <Ruler />
            <View style={[styles.line, styles.climbed, lineUpTo(altitudeM)]} />
            <View style={[styles.level, { top: y - 1 }]} />
            <View
                testID="guide-marker"
                accessible
                role="img"
                aria-label={t('guide.youAreAt', { altitude: formatAltitude(altitudeM) })}
                style={[styles.marker, { top: y - MARKER / 2 }]}
            >
                <Glyph name="walk" size={18} colour={skyPalette.onPhase} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    line: { position: 'absolute', left: X - 1, width: 2, backgroundColor: sectionTints.axis },
    climbed: { left: X - 2, width: 4, backgroundColor: skyPalette.phase.idle },
    tick: {
        position: 'absolute',
        left: X + 1,
        width: AXIS_WIDTH - X - 1,
        height: 2,
        backgroundColor: sectionTints.axis,
    },
    mark: { position: 'absolute', left: X + 1, fontWeight: '400' },
    level: {
        position: 'absolute',
        left: X,
        right: 0,
        height: 2,
        backgroundColor: skyPalette.phase.idle,
    },
    marker: {
        position: 'absolute',
        left: X - MARKER / 2,
        width: MARKER,
        height: MARKER,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.pill,
        backgroundColor: skyPalette.phase.idle,
    },
});
