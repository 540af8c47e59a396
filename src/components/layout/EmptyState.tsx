import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { centredColumn, corner, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';

interface EmptyStateProps {
    glyph: GlyphName;
    title: string;
    message?: string;
    testID?: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export const EmptyState = ({
    glyph,
    title,
    message,
    testID,
    children,
}: PropsWithChildren<EmptyStateProps>) => {
    const styles = useSheet();
    return (
        <View testID={testID} style={styles.block}>
            <View style={styles.badge}>
                <Glyph name={glyph} size={32} colour={usePalette().text.accent} />
            </View>
            <ThemedText kind="heading" role="heading" isCentred>
                {title}
            </ThemedText>
            {message !== undefined && (
                <ThemedText ink="muted" isCentred>
                    {message}
                </ThemedText>
            )}
            {children}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    block: { ...centredColumn, gap: space.l, padding: space.xl },
    badge: {
        alignSelf: 'center',
        padding: 20,
        borderRadius: corner.pill,
        backgroundColor: palette.well,
    },
}));
