import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    RefreshControl,
    ScrollView,
    StyleSheet,
    View,
    type ScrollViewInstance,
    type ViewInstance,
} from 'react-native';

import { NewKeyCard } from '@src/components/account/NewKeyCard';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { PillButton } from '@src/components/ui/PillButton';
import { useFreshSync } from '@src/hooks/useFreshSync';
import { useRidgeLists } from '@src/hooks/useRidgeLists';
import { useIsWatched } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { Freshness } from './Freshness';
import { Lights } from './Lights';
import { NoLists } from './NoLists';
import { Rankings } from './Rankings';

const topOf = (view: ViewInstance | null): number => view?.getBoundingClientRect().top ?? 0;

export const SignedInRidge = ({ name }: { name: string }) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    const { lists, isCurrent, error, isFetching, refresh } = useRidgeLists(name, useIsWatched());
    useFreshSync();
    const [isPulled, setIsPulled] = useState(false);
    const scroller = useRef<ScrollViewInstance>(null);
    const rankings = useRef<ViewInstance>(null);
    const content = useRef<ViewInstance>(null);

    const retry = () => void refresh();
    const pull = () => {
        setIsPulled(true);
        void refresh().finally(() => setIsPulled(false));
    };
    const showRankings = () => {
        const y = topOf(rankings.current) - topOf(content.current);
        scroller.current?.scrollTo({ y, animated: false });
    };

    return (
        <ScreenFrame
            title={t('ridge.tab')}
            isScrolling={false}
            action={
                lists && (
                    <PillButton
                        testID="show-rankings"
                        rank="secondary"
                        glyph="podium-outline"
                        label={t('ridge.rankings.title')}
                        onPress={showRankings}
                    />
                )
            }
        >
            <View style={styles.wide}>
                <ScrollView
                    ref={scroller}
                    refreshControl={
                        <RefreshControl
                            refreshing={isPulled}
                            onRefresh={pull}
                            tintColor={text.muted}
                        />
                    }
                >
                    <View ref={content} collapsable={false} style={styles.content}>
                        <NewKeyCard />
                        {lists === null ? (
                            <NoLists error={error} isFetching={isFetching} onRetry={retry} />
                        ) : (
                            <>
                                <Freshness
                                    lists={lists}
                                    isCurrent={isCurrent}
                                    error={error}
                                    onRetry={retry}
                                />
                                <Lights lists={lists} />
                                <View ref={rankings} collapsable={false} style={styles.rankings}>
                                    <Rankings lists={lists} isCurrent={isCurrent} />
                                </View>
                            </>
                        )}
                    </View>
                </ScrollView>
            </View>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    // Takes over the frame's side padding, which would clip the night scene.
    wide: { flex: 1, marginHorizontal: -space.l },
    content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.xl },
    rankings: { paddingTop: space.xs },
});
