import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { STAR_FIELD_HEIGHT, Stars } from '@src/components/scenery/Stars';
import { vistaAt } from '@src/theme/vista';

const backgroundColor = vistaAt(100_000).tints.sky;

/** Stays still behind the cross-section, as far things do. */
const Backdrop = () => (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        <Svg
            width="100%"
            height="100%"
            viewBox={`200 0 520 ${STAR_FIELD_HEIGHT}`}
            preserveAspectRatio="xMidYMid slice"
        >
            <Stars opacity={0.8} />
        </Svg>
    </View>
);

export const Starfield = memo(Backdrop);
