import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsScreenCovered } from '@src/components/modals/covering';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { SECOND_MS } from '@src/core/calendar';
import { useEscape } from '@src/hooks/useKeys';
import { useIsWatched } from '@src/hooks/useTimer';
import { corner, space, TOUCH_TARGET } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export const NEWS_WIDTH = 440;

interface NewsCardProps {
    testID: string;
    closeID: string;
    /** Tells this card from the next in its place, which a double tap must not close too. */
    meaning: string;
    onClose: () => void;
    /** Stays in view beside the close button while the rest scrolls. */
    heading?: ReactNode;
    /** A second button, under the close button. */
    action?: ReactNode;
    /** It closes by itself once it has been wholly in view and uncovered for this long. */
    seconds?: number;
}

const useTimeInView = (seconds: number | undefined, onOver: () => void): void => {
    const isCovered = useIsScreenCovered();
    const isInView = useIsWatched() && !isCovered;
    const end = useEffectEvent(onOver);
    useEffect(() => {
        if (!isInView || seconds === undefined) return;
        const timer = setTimeout(end, seconds * SECOND_MS);
        return () => clearTimeout(timer);
    }, [isInView, seconds]);
};

/** A card that takes no more room than there is. Its close button never scrolls away. */
export const NewsCard = (props: PropsWithChildren<NewsCardProps>) => {
    const { testID, closeID, meaning, onClose, heading, action, seconds, children } = props;
    const { t } = useTranslation();
    const styles = useSheet();
    const [frameHeight, setFrameHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    useTimeInView(contentHeight <= frameHeight + 1 ? seconds : undefined, onClose);
    useEscape(onClose);

    return (
        <View
            testID={testID}
            role="status"
            style={[styles.card, action !== undefined && styles.withAction]}
        >
            {heading !== undefined && <View style={styles.heading}>{heading}</View>}
            <ScrollView
                alwaysBounceVertical={false}
                persistentScrollbar
                onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                style={styles.frame}
                contentContainerStyle={heading === undefined ? styles.alone : styles.body}
            >
                {children}
            </ScrollView>
            <View style={styles.close}>
                <GlyphButton
                    testID={closeID}
                    glyph="close"
                    ink="muted"
                    label={t('ui.dismiss')}
                    meaning={meaning}
                    appearsByItself
                    onPress={onClose}
                />
                {action}
            </View>
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    card: {
        flexShrink: 1,
        borderRadius: corner.card + space.xs,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
        overflow: 'hidden',
    },
    withAction: { minHeight: 2 * TOUCH_TARGET + 6 },
    heading: {
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingTop: space.xs,
        paddingLeft: space.m,
        paddingRight: TOUCH_TARGET,
    },
    frame: { flexGrow: 0 },
    body: { gap: 10, paddingHorizontal: space.m, paddingBottom: space.m },
    alone: { padding: space.s, paddingRight: TOUCH_TARGET },
    close: { position: 'absolute', top: 2, right: 2 },
}));
