import { StyleSheet, View } from 'react-native';

import { altitudeOf } from '@src/core/timer/readout';
import { useTimer } from '@src/hooks/useTimer';
import { bedrockOf, vistaAt } from '@src/theme/vista';

// A single metre changes nothing that an eye can see.
const STEP_METERS = 10;

/** The height that the scenery is drawn for. */
export const useSceneryMeters = (): number =>
    useTimer(({ timer }) => Math.floor(altitudeOf(timer) / STEP_METERS) * STEP_METERS);

/** Carries the ground on under the tab bar while Climb is the open tab. */
export const GroundBackdrop = () => {
    const backgroundColor = bedrockOf(vistaAt(useSceneryMeters()));
    return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
};
