import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SECTION_HEIGHT, SUMMIT_M, yOfHeight } from '@src/core/guide/scale';
import { sectionTints } from '@src/theme/guideTints';

import { type Spur, spursOf } from './flank';

// Android draws each Svg into one bitmap, which must fit in a texture.
const SLICE_HEIGHT = 740;
const SLICE_TOPS = Array.from(
    { length: Math.ceil((SECTION_HEIGHT - yOfHeight(SUMMIT_M)) / SLICE_HEIGHT) },
    (_, index) => SECTION_HEIGHT - (index + 1) * SLICE_HEIGHT,
);

const SpurShape = ({ spur }: { spur: Spur }) => (
    <G>
        {spur.trees !== '' && <Path d={spur.trees} fill={spur.shadeTint} />}
        <Path d={spur.outline} fill={spur.tint} />
        {spur.shade !== '' && <Path d={spur.shade} fill={spur.shadeTint} />}
        {spur.flowers.length > 0 &&
            sectionTints.flowers.map((tint, nth, tints) => (
                <Path
                    key={tint}
                    d={spur.flowers
                        .filter((_, index) => index % tints.length === nth)
                        .map(([x, y]) => `M${x.toFixed()} ${y.toFixed()}h0.1`)
                        .join('')}
                    stroke={tint}
                    strokeWidth={3}
                    strokeLinecap="round"
                    opacity={0.8}
                />
            ))}
    </G>
);

export const Mountain = ({ width }: { width: number }) => {
    const spurs = spursOf(width);
    // The extra point hides the seam between two slices.
    const height = SLICE_HEIGHT + 1;
    return SLICE_TOPS.map((top) => (
        <Svg
            key={top}
            width={width}
            height={height}
            viewBox={`0 ${top} ${width} ${height}`}
            style={[styles.slice, { top }]}
        >
            {spurs
                .filter((spur) => spur.bottom > top && spur.top < top + height)
                .map((spur) => (
                    <SpurShape key={spur.top} spur={spur} />
                ))}
        </Svg>
    ));
};

const styles = StyleSheet.create({ slice: { position: 'absolute', left: 0 } });
