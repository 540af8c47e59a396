import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useEscape } from '@src/hooks/useKeys';
import { centredColumn, space, wideColumn } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { StorageProblem } from './StorageProblem';

interface ScreenFrameProps {
    title: string;
    /** Shows the back button. Tabs leave it out. */
    onBack?: () => void;
    /** A control at the end of the title row. */
    action?: ReactNode;
    /** False when the content scrolls by itself, as a list does. */
    isScrolling?: boolean;
    /** The content has a layout for a wide window. */
    isWide?: boolean;
}

export const ScreenFrame = ({
    title,
    onBack,
    action,
    isScrolling = true,
    isWide = false,
    children,
}: PropsWithChildren<ScreenFrameProps>) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const { top, left, right, bottom } = useSafeAreaInsets();
    // Inside a tab, the tab bar already keeps clear of the home bar.
    const foot = use(TabBarLayoutContext) === undefined ? bottom : 0;
    const column = isWide && wideColumn;
    useEscape(onBack);

    return (
        <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <View style={[styles.head, column]}>
                <View style={styles.titleRow}>
                    {onBack && (
                        <View style={styles.back}>
                            <GlyphButton
                                glyph="chevron-back"
                                label={t('ui.back')}
                                testID="back"
                                onPress={onBack}
                            />
                        </View>
                    )}
                    <ThemedText
                        kind="title"
                        role="heading"
                        maxFontSizeMultiplier={1.4}
                        style={styles.fill}
                    >
                        {title}
                    </ThemedText>
                    {action}
                </View>
                <StorageProblem />
            </View>
            {isScrolling ? (
                <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
                    <View style={[styles.body, column, { paddingBottom: foot + space.xl }]}>
                        {children}
                    </View>
                </ScrollView>
            ) : (
                <View style={[styles.body, column, styles.fill, { paddingBottom: foot }]}>
                    {children}
                </View>
            )}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    head: { ...centredColumn, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
    titleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
    back: { marginLeft: -space.m },
    body: { ...centredColumn, gap: space.xl, paddingHorizontal: space.l, paddingTop: space.xs },
    fill: { flex: 1 },
}));
