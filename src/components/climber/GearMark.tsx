import Svg, { Path } from 'react-native-svg';

const RUCKSACK =
    'M9.5 4.5V4a2.5 2 0 0 1 5 0v.5M6 9a4 4.5 0 0 1 4-4.5h4A4 4.5 0 0 1 18 9v10a2.5 2.5 0 0 1-2.5 2.5h-7A2.5 2.5 0 0 1 6 19ZM6 9q0 3 3 3h6q3 0 3-3M10 10.5v3M14 10.5v3M9.5 21.5V17h5v4.5M6 13.5H5A1.5 1.5 0 0 0 3.5 15v3A1.5 1.5 0 0 0 5 19.5h1M18 13.5h1a1.5 1.5 0 0 1 1.5 1.5v3a1.5 1.5 0 0 1-1.5 1.5h-1';

/** A rucksack in the weight of the outline icons, whose set has none. */
export const GearMark = ({ size, colour }: { size: number; colour: string }) => (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
            d={RUCKSACK}
            fill="none"
            stroke={colour}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    </Svg>
);
