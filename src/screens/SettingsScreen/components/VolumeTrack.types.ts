export const FULL_PERCENT = 100;
export const STEP_PERCENT = 5;

export interface VolumeTrackProps {
    label: string;
    savedPercent: number;
    /** Where a drag is now, or null outside one. */
    heldPercent: number | null;
    /** Null gives the drag up. */
    onHold: (percent: number | null) => void;
    onSettle: (percent: number) => void;
}
