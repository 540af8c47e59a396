import { memo, useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { findsByStep, trailOf } from '@src/core/trail/trail';
import { useEntitlement, useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';

import { useSceneryMeters } from '../ground';
import { type Frame, TrailScene } from './TrailScene';

/** In a lower parent, the scene reaches up beyond it. */
export const LEAST_SCENE_HEIGHT = 84;

const MeasuredScene = () => {
    const climbMinutes = useSettings((state) => state.climbMinutes);
    const isPremium = useEntitlement((state) => state.isPremium);
    const trail = useTimer(useShallow(({ timer }) => trailOf(timer, climbMinutes)));
    const finds = useTimer(useShallow(({ timer }) => findsByStep(timer)));
    const sceneryMeters = useSceneryMeters();
    const view = useRef<ComponentRef<typeof View>>(null);
    const [frame, setFrame] = useState<Frame | null>(null);

    // A tab that is out of sight measures nothing, and its picture is kept for the return.
    const fitTo = (size?: Frame) => {
        if (size?.width && size.height) setFrame(size);
    };
    // A browser reports its layout from a timer, which would leave the first frames empty.
    useLayoutEffect(() => {
        if (Platform.OS === 'web') fitTo(view.current?.getBoundingClientRect());
    }, []);

    return (
        <View
            style={styles.frame}
            ref={view}
            onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout)}
        >
            {frame && <TrailScene {...{ frame, trail, finds, sceneryMeters, isPremium }} />}
        </View>
    );
};

/** Fills its parent, from the sky's tint at the top edge to the ground's at the bottom. */
export const ClimbScene = memo(MeasuredScene);

const styles = StyleSheet.create({
    frame: {
        position: 'absolute',
        bottom: 0,
        width: '100%',
        height: '100%',
        minHeight: LEAST_SCENE_HEIGHT,
        pointerEvents: 'none',
    },
});
