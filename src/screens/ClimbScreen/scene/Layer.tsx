import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Course } from '@src/core/trail/course';

/** A sheet over the whole scene, in the course's units. A phone repaints each sheet separately. */
export const Layer = ({ course, children }: PropsWithChildren<{ course: Course }>) => (
    <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${course.width} ${course.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
    >
        {children}
    </Svg>
);
