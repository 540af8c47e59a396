import { StyleSheet, View, type ViewProps } from 'react-native';

import { Landscape } from '@src/components/scenery/Landscape';
import { corner } from '@src/theme/metrics';

const SNOWFIELD_M = 6000;

/** The view from above the free gear limit. */
export const PremiumVista = ({ style }: Pick<ViewProps, 'style'>) => (
    <View style={[styles.frame, style]}>
        <Landscape meters={SNOWFIELD_M} />
    </View>
);

const styles = StyleSheet.create({ frame: { borderRadius: corner.card, overflow: 'hidden' } });
