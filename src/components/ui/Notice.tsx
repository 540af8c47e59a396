import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { corner, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';

import { FadeIn } from './FadeIn';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { ThemedText } from './ThemedText';

interface NoticeProps {
    glyph: GlyphName;
    title?: string;
    message: string;
    tone?: 'accent' | 'success' | 'danger';
    onDismiss?: () => void;
    testID?: string;
}

/** A short piece of news. It takes its own room, so it never covers a control. */
export const Notice = ({
    glyph,
    title,
    message,
    tone = 'accent',
    onDismiss,
    testID,
}: NoticeProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const palette = usePalette();
    const isProblem = tone === 'danger';

    // Browsers read the role instead; there this call does nothing.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('\n'));
    }, [title, message]);

    return (
        <FadeIn>
            <View
                testID={testID}
                role={isProblem ? 'alert' : 'status'}
                style={[styles.notice, isProblem && styles.problem]}
            >
                <Glyph name={glyph} colour={palette.text[tone]} />
                <View style={styles.words}>
                    {title !== undefined && <ThemedText kind="label">{title}</ThemedText>}
                    <ThemedText kind="note">{message}</ThemedText>
                </View>
                {onDismiss && (
                    <GlyphButton
                        glyph="close"
                        ink="muted"
                        label={t('ui.dismiss')}
                        testID={testID && `dismiss-${testID}`}
                        onPress={onDismiss}
                    />
                )}
            </View>
        </FadeIn>
    );
};

const useSheet = themedSheet((palette) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.m,
        paddingRight: space.xs,
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
    },
    problem: { borderColor: palette.text.danger, backgroundColor: palette.dangerSurface },
    words: { flex: 1, gap: 1, paddingVertical: 10, paddingLeft: 10, paddingRight: space.xs },
}));
