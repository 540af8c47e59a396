import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { anchorOf, type Course, type Spot } from '@src/core/trail/course';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';
import { bedrockOf, vistaAt } from '@src/theme/vista';

/** In points: the width of a long name, and the way from the path to the plate's lower edge. */
const LONG_NAME = 200;
const DROP = 34;

interface LandmarkLabelProps {
    name: string;
    course: Course;
    /** The foot of its flag. */
    spot: Spot;
    meters: number;
}

/** Hangs below the path on a thread. Only the next flag is named, so no two names can collide. */
export const LandmarkLabel = ({ name, course, spot, meters }: LandmarkLabelProps) => {
    const { scale, width, height, levelAt } = course;
    // The path falls to the left, so the plate hangs low enough for its left end to clear it.
    const pathUnderPlate = levelAt(spot.x - (LONG_NAME / scale) * (spot.x / width));
    const bottom = Math.max(1, (height - pathUnderPlate) * scale - DROP);
    const { left, top } = anchorOf(course, spot);
    return (
        <View aria-hidden style={[styles.row, { top, marginTop: 4 * scale, bottom }]}>
            <View style={[styles.thread, { left }]} />
            {/* Sharing the spare room in this ratio keeps any name under its flag and in the frame. */}
            <View style={{ flexGrow: spot.x }} />
            <View style={[styles.plate, { backgroundColor: bedrockOf(vistaAt(meters)) }]}>
                <ThemedText
                    testID="trail-landmark"
                    kind="label"
                    ink="onSky"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.name}
                >
                    {name}
                </ThemedText>
            </View>
            <View style={{ flexGrow: width - spot.x }} />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        position: 'absolute',
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'flex-end',
    },
    thread: {
        position: 'absolute',
        top: 0,
        bottom: space.s,
        width: 1,
        marginLeft: -0.5,
        backgroundColor: skyPalette.text,
        opacity: 0.45,
    },
    plate: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 2, borderRadius: corner.pill },
    name: { fontSize: 12, lineHeight: 17 },
});
