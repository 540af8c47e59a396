import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { scatter } from '@src/components/scenery/outlines';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatAltitude } from '@src/core/format';
import { climberName } from '@src/i18n/climberName';
import { between } from '@src/theme/blend';
import { space } from '@src/theme/metrics';
import { nightTints } from '@src/theme/nightTints';

import type { Switchback, TrailPlace } from '../trail';
import { Lamp, LAMP_SIZE } from './Lamp';

/** The widest that the trail swings to either side of the middle. */
const SWING = 20;
const LAMP_CLEARANCE = 12;
/** Lifts the left labels and lowers the right ones to their lamps, a quarter of a row each. */
const STAGGER = 8;

interface PlaceProps {
    place: TrailPlace;
    side: 'left' | 'right';
    swing: number;
}

const Place = ({ place, side, swing }: PlaceProps) => {
    const { t } = useTranslation();
    const { isOwn, isClimbing } = place;
    const name = climberName(place.displayName);
    const altitude = formatAltitude(place.cumulativeMeters);
    const isLeft = side === 'left';
    const inner = isLeft ? 'right' : 'left';
    const gap = swing + LAMP_CLEARANCE;
    const spoken = t(isClimbing ? 'ridge.light.climbing' : 'ridge.light.still', {
        name: isOwn ? t('ridge.ownName', { name }) : name,
        altitude,
    });

    return (
        <View
            testID={isOwn ? 'own-place' : 'light'}
            accessible
            role="img"
            aria-label={spoken}
            style={styles.place}
        >
            <View
                style={[
                    styles.lamp,
                    { top: isLeft ? '25%' : '75%', [inner]: swing - LAMP_SIZE / 2 },
                ]}
            >
                <Lamp isLit={isClimbing} isOwn={isOwn} />
            </View>
            <View style={[styles[side], isLeft ? { marginRight: gap } : { marginLeft: gap }]}>
                <ThemedText
                    kind="label"
                    style={[styles.name, isOwn && styles.own, { textAlign: inner }]}
                >
                    {name}
                </ThemedText>
                <ThemedText
                    kind="note"
                    style={[
                        styles.altitude,
                        isClimbing && styles.climbing,
                        isOwn && styles.own,
                        { textAlign: inner },
                    ]}
                >
                    {isOwn ? t('ridge.ownAltitude', { altitude }) : altitude}
                </ThemedText>
            </View>
        </View>
    );
};

/** Labels are laid out, not placed, so long names and large text grow the row and never overlap. */
export const SwitchbackRow = ({ places, index }: { places: Switchback; index: number }) => {
    const [upper, lower] = places;
    const swingAt = (turn: number) => between(SWING / 3, SWING, scatter(turn, 5));
    const [before, left, right, after] = [
        swingAt(index * 2 - 1),
        swingAt(index * 2),
        swingAt(index * 2 + 1),
        swingAt(index * 2 + 2),
    ];
    // Each row draws half of the legs that join it to the rows above and below.
    const descent = lower ? `L${right} 75L${(right - after) / 2} 100` : '';
    const trail = `M${(before - left) / 2} 0L${-left} 25${descent}`;

    return (
        <View style={styles.row}>
            <View aria-hidden style={styles.trail}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`${-SWING} 0 ${SWING * 2} 100`}
                    preserveAspectRatio="none"
                >
                    <Path
                        d={trail}
                        fill="none"
                        stroke={nightTints.trail}
                        strokeWidth={1.2}
                        vectorEffect="non-scaling-stroke"
                    />
                </Svg>
            </View>
            <Place place={upper} side="left" swing={left} />
            {lower ? (
                <Place place={lower} side="right" swing={right} />
            ) : (
                <View style={styles.place} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: space.xs },
    trail: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: '50%',
        width: SWING * 2,
        marginLeft: -SWING,
    },
    place: { flex: 1, justifyContent: 'center' },
    lamp: { position: 'absolute', marginTop: -LAMP_SIZE / 2 },
    left: { top: -STAGGER, paddingVertical: 2 },
    right: { top: STAGGER, paddingVertical: 2 },
    name: { fontSize: 12, lineHeight: 15, color: nightTints.name },
    altitude: { fontSize: 12, lineHeight: 14, color: nightTints.altitude },
    climbing: { color: nightTints.glow },
    own: { color: nightTints.own, fontWeight: '700' },
});
