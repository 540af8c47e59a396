import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export type GuideView = 'section' | 'kinds' | 'milestones';

interface ViewTabsProps {
    views: readonly GuideView[];
    chosen: GuideView;
    /** How many finds wait at the top of the list of kinds. */
    unopenedCount: number;
    onChoose: (view: GuideView) => void;
}

export const ViewTabs = ({ views, chosen, unopenedCount, onChoose }: ViewTabsProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    return (
        <View role="tablist" style={styles.row}>
            {views.map((view) => {
                const name = t(`guide.views.${view}`);
                const hasNews = view === 'kinds' && unopenedCount > 0;
                const news = hasNews ? [t('guide.unopenedCount', { count: unopenedCount })] : [];
                return (
                    <Tappable
                        key={view}
                        role="tab"
                        testID={`guide-view-${view}`}
                        label={[name, ...news].join(t('guide.separator'))}
                        aria-selected={view === chosen}
                        onPress={() => onChoose(view)}
                        style={[styles.tab, view === chosen && styles.chosen]}
                    >
                        <ThemedText
                            kind="label"
                            ink={view === chosen ? 'accent' : 'muted'}
                            maxFontSizeMultiplier={1.3}
                        >
                            {name}
                        </ThemedText>
                        {hasNews && <View style={styles.dot} />}
                    </Tappable>
                );
            })}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.hairline },
    tab: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        marginBottom: -1,
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    chosen: { borderColor: palette.text.accent },
    dot: { width: 8, height: 8, borderRadius: corner.pill, backgroundColor: palette.text.success },
}));
