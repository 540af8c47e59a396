import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { ChartText } from '../section/ChartText';

/** Pinned to the corner of a find's picture until its entry has been opened. */
export const NewMark = () => (
    <View style={styles.mark}>
        <ChartText ink="onAccent">{useTranslation().t('guide.newMark')}</ChartText>
    </View>
);

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        left: -space.xs,
        top: -space.xs,
        paddingHorizontal: space.xs,
        paddingVertical: 1,
        borderRadius: corner.pill,
        backgroundColor: skyPalette.phase.climbing,
    },
});
