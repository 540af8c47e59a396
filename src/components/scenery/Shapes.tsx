import { G, Path } from 'react-native-svg';

/** A filled outline, or with a width a round-ended line. */
export type Shape = readonly [colour: string, outline: string, width?: number, opacity?: number];

export const oval = (x: number, y: number, across: number, down = across): string =>
    `M${x - across} ${y}a${across} ${down} 0 1 1 ${2 * across} 0a${across} ${down} 0 1 1 ${-2 * across} 0`;

/** A drawing written as data, back to front, which takes far fewer bytes than elements do. */
export const Shapes = ({ of, transform }: { of: readonly Shape[]; transform?: string }) => (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
        {of.map(([colour, outline, width, opacity], index) => (
            <Path
                key={index}
                d={outline}
                {...(width
                    ? { fill: 'none', stroke: colour, strokeWidth: width, strokeOpacity: opacity }
                    : { fill: colour, fillOpacity: opacity })}
            />
        ))}
    </G>
);
