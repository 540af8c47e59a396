import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

export const TitledSection = ({ title, children }: PropsWithChildren<{ title: string }>) => (
    <View style={styles.section}>
        <ThemedText kind="label" ink="accent" role="heading" aria-level={2} style={styles.title}>
            {title}
        </ThemedText>
        <Card>{children}</Card>
    </View>
);

const styles = StyleSheet.create({
    section: { gap: space.s },
    title: { paddingHorizontal: space.xs, letterSpacing: 0.6, textTransform: 'uppercase' },
});
