import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Climber } from '@src/components/climber/Climber';
import { KIND_DRAWINGS } from '@src/components/pictures/kindDrawings';
import { Landscape } from '@src/components/scenery/Landscape';
import { gearWorn } from '@src/core/catalogue/gear';
import type { Kind } from '@src/core/catalogue/kinds';
import { landmarksBetween } from '@src/core/catalogue/waymarks';
import { CLIMBER_BOX, courseIn, findBox, placed } from '@src/core/trail/course';
import { isLand, poseOf, terrainAt, type Trail } from '@src/core/trail/trail';
import { landmarkName } from '@src/i18n/names';
import { useFontScale } from '@src/platform/device/fontScale';
import { vistaAt } from '@src/theme/vista';

import { LandmarkLabel } from './LandmarkLabel';
import { Progress } from './Progress';
import { Underfoot } from './Underfoot';

/** In a lower frame a name would cover the path. The line under the altitude gives it anyway. */
const HEIGHT_FOR_LABEL = 120;
/** How far above the path a cloud or a planet floats, in drawing units. */
const ALOFT = 26;
/** A find stands this far behind its step, or the climber would hide it when it is met. */
const BEHIND = 28;

export interface Frame {
    width: number;
    height: number;
}

interface TrailSceneProps {
    frame: Frame;
    trail: Trail;
    finds: (Kind | undefined)[];
    sceneryMeters: number;
    isPremium: boolean;
}

/** Back to front in order of how often each layer changes, so a step redraws only the last few. */
export const TrailScene = ({ frame, trail, finds, sceneryMeters, isPremium }: TrailSceneProps) => {
    const { t } = useTranslation();
    const fontScale = useFontScale();
    const { phase, fromM, steps, stepsTaken } = trail;
    const { width, height } = frame;
    const course = useMemo(() => courseIn(width, height, fromM), [width, height, fromM]);
    const altitudeM = fromM + stepsTaken;
    const terrain = terrainAt(altitudeM);
    const landmarks = landmarksBetween(fromM, fromM + steps);
    const next = landmarks.find(({ heightM }) => heightM > altitudeM);
    const spotOf = (step: number) => course.spotAt(step / steps);

    return (
        <>
            {/* A hillside would hide the near ridges, so the view is lifted behind it. */}
            <View style={[StyleSheet.absoluteFill, isLand(terrain) && styles.lifted]}>
                <Landscape meters={sceneryMeters} />
            </View>
            <Underfoot {...{ course, fromM, terrain }} />
            <View style={[styles.hem, { backgroundColor: vistaAt(sceneryMeters).tints.ground }]} />
            <Progress
                {...{ course, trail, terrain }}
                flagSteps={landmarks.map(({ heightM }) => heightM - fromM)}
            />
            {finds.map((kind, step) => {
                if (!kind) return null;
                const x = spotOf(step).x - BEHIND;
                const isAloft = kind.category === 'phenomenon' || kind.category === 'celestial';
                const y = course.levelAt(x) - (isAloft ? ALOFT : 0);
                return (
                    <View
                        key={step}
                        aria-hidden
                        testID={`trail-find-${kind.id}`}
                        style={[styles.placed, placed(course, { x, y }, findBox(course, steps))]}
                    >
                        <Image
                            source={KIND_DRAWINGS[kind.id]}
                            alt=""
                            contentFit="contain"
                            style={StyleSheet.absoluteFill}
                        />
                    </View>
                );
            })}
            <View
                accessible
                testID="climber"
                role="img"
                aria-label={t(`trail.${phase}`, { stepsTaken, steps })}
                style={[styles.placed, placed(course, spotOf(stepsTaken), CLIMBER_BOX)]}
            >
                <Climber
                    pose={poseOf(trail)}
                    gear={gearWorn(altitudeM, isPremium)}
                    scale={course.scale}
                />
            </View>
            {next && height >= HEIGHT_FOR_LABEL * fontScale && (
                <LandmarkLabel
                    name={landmarkName(next)}
                    course={course}
                    spot={spotOf(next.heightM - fromM)}
                    meters={sceneryMeters}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    lifted: { bottom: '14%' },
    placed: { position: 'absolute' },
    // Hides the pale line that shows where the frame ends between two pixels.
    hem: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3 },
});
