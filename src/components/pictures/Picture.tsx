import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { pictureTints } from '@src/theme/guideTints';

export interface PictureOptions {
    /** The side of the square tile. */
    size: number;
    isSilhouette?: boolean;
    onLoad?: () => void;
}

interface PictureProps extends PictureOptions {
    drawing: number;
    light: keyof typeof pictureTints;
    /** A scene runs to the tile's edges, where a figure keeps a margin. */
    isScene?: boolean;
}

const DRAWING_SHARE = 0.9;
const CORNER_SHARE = 0.22;

/** A drawing on its tile. It is decorative: whoever shows it also names it, or keeps the secret. */
export const Picture = ({
    drawing,
    light,
    isScene = false,
    size,
    isSilhouette = false,
    onLoad,
}: PictureProps) => {
    const { tile, silhouette } = pictureTints[light];
    const side = isScene ? size : Math.round(size * DRAWING_SHARE);
    const shape = { width: size, height: size, borderRadius: size * CORNER_SHARE };
    return (
        <View aria-hidden style={[styles.tile, shape, !isScene && { backgroundColor: tile }]}>
            <Image
                source={drawing}
                alt=""
                contentFit="contain"
                tintColor={isSilhouette ? silhouette : undefined}
                onLoad={onLoad}
                style={{ width: side, height: side }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
