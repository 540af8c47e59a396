import { AltitudeText } from '@src/components/ui/AltitudeText';
import type { TypeRole } from '@src/theme/typeScale';

interface CardLineProps {
    size: number;
    kind?: TypeRole;
    isCaption?: boolean;
    isCentred?: boolean;
    children: string;
}

const LEADING = 1.35;

/** Text that is part of the picture, so it follows the card's size and not the system's. */
export const CardLine = ({ size, kind = 'label', isCaption = false, ...text }: CardLineProps) => (
    <AltitudeText
        {...text}
        kind={kind}
        ink="onSky"
        allowFontScaling={false}
        style={[
            { fontSize: size, lineHeight: size * LEADING, fontVariant: ['proportional-nums'] },
            isCaption && { letterSpacing: size * 0.08, textTransform: 'uppercase' },
        ]}
    />
);
