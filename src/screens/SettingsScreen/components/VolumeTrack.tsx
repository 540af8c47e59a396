import Slider from '@react-native-community/slider';
import { useRef } from 'react';

import { TOUCH_TARGET } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { FULL_PERCENT, STEP_PERCENT, type VolumeTrackProps } from './VolumeTrack.types';

/** The system's own slider, which leaves a vertical drag to the scroll view around it. */
export const VolumeTrack = ({ label, savedPercent, onHold, onSettle }: VolumeTrackProps) => {
    const palette = usePalette();
    const isDragging = useRef(false);
    return (
        <Slider
            testID="sound-volume"
            accessibilityLabel={label}
            value={savedPercent}
            maximumValue={FULL_PERCENT}
            step={STEP_PERCENT}
            tapToSeek
            minimumTrackTintColor={palette.text.accent}
            maximumTrackTintColor={palette.hairline}
            thumbTintColor={palette.text.accent}
            style={{ height: TOUCH_TARGET }}
            onSlidingStart={() => (isDragging.current = true)}
            // A screen reader changes the value without a drag, so no end of one will follow.
            onValueChange={(percent) => (isDragging.current ? onHold : onSettle)(percent)}
            onSlidingComplete={(percent) => {
                isDragging.current = false;
                onSettle(percent);
            }}
        />
    );
};
