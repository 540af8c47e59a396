import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    activityBackgroundTint,
    font,
    foregroundStyle,
    frame,
    monospacedDigit,
    multilineTextAlignment,
    padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityComponent } from 'expo-widgets';

import type { TimerPhase } from '@src/core/timer/readout';

export interface ActivityPanel {
    phase: TimerPhase;
    headline: string;
    detail: string;
    colour: string;
    /** A span that the system counts down by itself, or digits that stand still. */
    countdown: { from: number; to: number } | string;
}

interface ActivityProps {
    present: ActivityPanel;
    /** The system marks the activity stale at the deadline, which is its one change without the app. */
    whenStale: ActivityPanel;
}

// The directive turns this function into text for the extension to run. It can reach its
// arguments and the names from @expo/ui, and nothing else in this file.
const layout: LiveActivityComponent<ActivityProps> = (props, environment) => {
    'widget';
    const panel = environment.isStale ? props.whenStale : props.present;
    const symbols = {
        climbing: 'figure.hiking',
        paused: 'pause.fill',
        resting: 'tent.fill',
        idle: 'flag.fill',
    } as const;
    const symbol = <Image systemName={symbols[panel.phase]} color={panel.colour} />;

    const digits = (size: number) => {
        const modifiers = [
            font({ size, weight: 'bold' }),
            monospacedDigit(),
            foregroundStyle(panel.colour),
            multilineTextAlignment('trailing'),
            // A running timer takes all the width that it is offered.
            frame({ maxWidth: size * 3.4, alignment: 'trailing' }),
        ];
        const { countdown } = panel;
        if (typeof countdown === 'string') return <Text modifiers={modifiers}>{countdown}</Text>;
        const timerInterval = { lower: new Date(countdown.from), upper: new Date(countdown.to) };
        return <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />;
    };

    const row = (
        <HStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint('#0B1B45')]}>
            {symbol}
            <VStack alignment="leading" spacing={2} modifiers={[foregroundStyle('#FFFFFF')]}>
                <Text modifiers={[font({ size: 17, weight: 'semibold' })]}>{panel.headline}</Text>
                <Text modifiers={[font({ size: 14 })]}>{panel.detail}</Text>
            </VStack>
            <Spacer />
            {digits(32)}
        </HStack>
    );

    return {
        banner: row,
        expandedBottom: row,
        compactLeading: symbol,
        compactTrailing: digits(14),
        minimal: symbol,
    };
};

export const climbActivity = createLiveActivity('Climb', layout);
