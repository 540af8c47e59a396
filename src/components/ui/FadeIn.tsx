import type { PropsWithChildren } from 'react';
import Animated, { FadeIn as fade, ReduceMotion } from 'react-native-reanimated';

const entering = fade.duration(180).reduceMotion(ReduceMotion.System);

export const FadeIn = ({ children }: PropsWithChildren) => (
    <Animated.View entering={entering}>{children}</Animated.View>
);
