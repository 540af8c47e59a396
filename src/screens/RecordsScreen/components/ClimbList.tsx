import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ThemedText } from '@src/components/ui/ThemedText';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { space } from '@src/theme/metrics';

import type { Browsing } from '../hooks/useBrowsing';
import { type ClimbActions, ClimbRow } from './ClimbRow';
import { DayHeading } from './DayHeading';

interface ClimbListProps extends ClimbActions {
    browsing: Browsing;
    /** What scrolls with the list, above it. */
    header: ReactNode;
    isEmptyExplained: boolean;
}

const CLIMBS_A_LOAD = 80;
const ROWS_DRAWN_AT_ONCE = 14;

/** The climbs of the period on show, by day and newest first. */
export const ClimbList = ({ browsing, header, isEmptyExplained, ...actions }: ClimbListProps) => {
    const { t } = useTranslation();
    const { kind, period, today } = browsing;
    const [loaded, setLoaded] = useState({ period, count: CLIMBS_A_LOAD });
    const isSamePeriod = loaded.period.from === period.from && loaded.period.to === period.to;
    const count = isSamePeriod ? loaded.count : CLIMBS_A_LOAD;
    const query = useHistory(historyQueries.days(period, count));
    const { days = [], hasMore = false } = query.data ?? {};
    const items = days.flatMap((day) => [day, ...day.climbs]);

    const loadMore = () => {
        if (hasMore && !query.isPlaceholderData)
            setLoaded({ period, count: items.length + CLIMBS_A_LOAD });
    };

    return (
        <FlatList
            testID="session-list"
            data={items}
            keyExtractor={(item) => ('session' in item ? item.session.id : String(item.day))}
            renderItem={({ item }) =>
                'session' in item ? (
                    <ClimbRow {...item} {...actions} today={today} />
                ) : (
                    <DayHeading listed={item} today={today} />
                )
            }
            initialNumToRender={ROWS_DRAWN_AT_ONCE}
            windowSize={7}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            // A dialog that opens from the header is inside this list, for all that it covers it.
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<>{header}</>}
            ListEmptyComponent={
                // Not a fragment: the web's list gives this element an `onLayout`.
                <View>
                    <ReadProblem query={query} />
                    {query.isSuccess && !isEmptyExplained && (
                        <ThemedText ink="muted" isCentred testID="period-empty" style={styles.none}>
                            {t(`records.${kind}.none`)}
                        </ThemedText>
                    )}
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    // Out past the column's edges, so that the scroll bar does not lie over the cards.
    list: { flex: 1, marginHorizontal: -space.l },
    content: { paddingHorizontal: space.l, paddingBottom: space.s },
    none: { padding: space.xl },
});
