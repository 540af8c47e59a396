import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { formatCountdown } from '@src/core/format';
import { secondsLeft } from '@src/core/timer/readout';
import { useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { skyPalette } from '@src/theme/palette';
import { typeScale } from '@src/theme/typeScale';

/** All that renders each second: a bare string, so no style is worked out again. */
const Digits = () => {
    const climbMinutes = useSettings((state) => state.climbMinutes);
    return formatCountdown(
        useTimer(({ timer }) => (timer.run ? secondsLeft(timer) : climbMinutes * 60)),
    );
};

export const Countdown = ({ fontSize }: { fontSize: number }) => {
    // A fixed box keeps a new second from moving anything around it.
    const box = useMemo(() => {
        const height = Math.round(fontSize * 1.22);
        return { width: Math.round(fontSize * 3.1), height, lineHeight: height, fontSize };
    }, [fontSize]);
    return (
        <Text testID="countdown" role="timer" allowFontScaling={false} style={[styles.digits, box]}>
            <Digits />
        </Text>
    );
};

const styles = StyleSheet.create({
    digits: {
        ...typeScale.figure,
        color: skyPalette.text,
        textAlign: 'center',
        overflow: 'hidden',
    },
});
