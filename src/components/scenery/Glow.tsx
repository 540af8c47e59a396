import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
    x: number;
    y: number;
    radius: number;
    /** Its height as a share of its width. */
    flatness?: number;
    colour: string;
    opacity: number;
}

/** A soft light that fades to nothing at its radius. */
export const Glow = ({ x, y, radius, flatness = 1, colour, opacity }: GlowProps) => {
    const id = useId();
    return (
        <>
            <Defs>
                <RadialGradient id={id}>
                    <Stop offset={0} stopColor={colour} stopOpacity={opacity} />
                    <Stop offset={0.4} stopColor={colour} stopOpacity={opacity * 0.34} />
                    <Stop offset={1} stopColor={colour} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Ellipse cx={x} cy={y} rx={radius} ry={radius * flatness} fill={`url(#${id})`} />
        </>
    );
};
