import { useRef } from 'react';

import { TOUCH_TARGET } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { FULL_PERCENT, STEP_PERCENT, type VolumeTrackProps } from './VolumeTrack.types';

/** The browser's own slider. The library's takes no keys, and follows a finger that is scrolling. */
export const VolumeTrack = (props: VolumeTrackProps) => {
    const { label, savedPercent, heldPercent, onHold, onSettle } = props;
    const palette = usePalette();
    const gesture = useRef<'none' | 'drag' | 'scroll'>('none');
    const percent = heldPercent ?? savedPercent;
    return (
        <input
            type="range"
            data-testid="sound-volume"
            aria-label={label}
            aria-valuenow={percent}
            value={percent}
            max={FULL_PERCENT}
            step={STEP_PERCENT}
            style={{
                height: TOUCH_TARGET,
                margin: 0,
                accentColor: palette.text.accent,
                touchAction: 'pan-y',
            }}
            onPointerDown={() => (gesture.current = 'drag')}
            onChange={({ target }) => {
                if (gesture.current === 'drag') onHold(target.valueAsNumber);
                else if (gesture.current === 'none') onSettle(target.valueAsNumber);
            }}
            onPointerUp={({ currentTarget }) => {
                gesture.current = 'none';
                onSettle(currentTarget.valueAsNumber);
            }}
            // The browser cancels the pointer when it takes the touch for a scroll.
            onPointerCancel={() => {
                gesture.current = 'scroll';
                onHold(null);
            }}
            onTouchEnd={() => (gesture.current = 'none')}
            onTouchCancel={() => (gesture.current = 'none')}
        />
    );
};
