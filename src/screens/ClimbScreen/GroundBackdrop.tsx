import { StyleSheet, View } from 'react-native';

import { bedrockOf, vistaAt } from '@src/theme/vista';

import { useSceneryMeters } from './hooks/useSceneryMeters';

/** Carries the ground on under the tab bar while Climb is the open tab. */
export const GroundBackdrop = () => {
    const backgroundColor = bedrockOf(vistaAt(useSceneryMeters()));
    return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
};
