import Svg, { Path } from 'react-native-svg';

const RUCKSACK =
    'M7.5 2h9a2 2 0 0 1 0 4h-9a2 2 0 0 1 0-4ZM9.5 2v4M14.5 2v4M7.5 6Q6 7 6 9v11a2 2 0 0 0 2 2h8a2 2 0 0 0 2-2V9q0-2-1.5-3M6 9.5q1 3 6 3t6-3M12 11v3M9.5 22v-4.5h5V22M6 14H4.5q-1 0-1 1v4q0 1 1 1H6M18 14h1.5q1 0 1 1v4q0 1-1 1H18';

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
