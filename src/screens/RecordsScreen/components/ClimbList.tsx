import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@src/components/layout/EmptyState';
import { ReadProblem } from '@src/components/layout/ReadProblem';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import type { Session } from '@src/core/sessions/session';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { space } from '@src/theme/metrics';

import { ClimbRow } from './ClimbRow';
import { PeriodCard } from './PeriodCard';
import { TrendCard } from './TrendCard';

interface ClimbListProps {
    today: Day;
    onDelete: (session: Session) => void;
}

const CLIMBS_A_LOAD = 80;
const ROWS_DRAWN_AT_ONCE = 20;

const NoClimbs = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            testID="records-empty"
            glyph="footsteps"
            title={t('records.empty.title')}
            message={t('records.empty.message')}
        >
            <PillButton
                testID="go-climb"
                label={t('records.empty.action')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Climb' })}
            />
        </EmptyState>
    );
};

/** The charts scroll with the list, as its header. */
export const ClimbList = ({ today, onDelete }: ClimbListProps) => {
    const { t } = useTranslation();
    const [count, setCount] = useState(CLIMBS_A_LOAD);
    const query = useHistory(historyQueries.newestClimbs(count));
    const { climbs = [], hasMore = false, hasHistory = false } = query.data ?? {};

    return (
        <FlatList
            testID="session-list"
            data={climbs}
            keyExtractor={({ session }) => session.id}
            renderItem={({ item }) => <ClimbRow {...item} today={today} onDelete={onDelete} />}
            initialNumToRender={ROWS_DRAWN_AT_ONCE}
            windowSize={7}
            onEndReached={() => hasMore && setCount(climbs.length + CLIMBS_A_LOAD)}
            onEndReachedThreshold={2}
            style={styles.list}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                hasHistory ? (
                    <View style={styles.stack}>
                        <PeriodCard kind="week" today={today} />
                        <PeriodCard kind="month" today={today} />
                        <TrendCard today={today} />
                        <ThemedText
                            kind="heading"
                            role="heading"
                            aria-level={2}
                            style={styles.title}
                        >
                            {t('records.list')}
                        </ThemedText>
                    </View>
                ) : undefined
            }
            ListEmptyComponent={
                <View style={styles.stack}>
                    <ReadProblem query={query} />
                    {query.isSuccess && <NoClimbs />}
                    {query.isSuccess && !hasHistory && <PeriodCard kind="week" today={today} />}
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    // Out to the frame's edges, so that the scroll bar does not lie over the cards.
    list: { marginHorizontal: -space.l },
    content: { paddingHorizontal: space.l, paddingBottom: space.s },
    stack: { gap: space.m, marginBottom: space.s },
    title: { marginTop: space.m, paddingHorizontal: space.xs },
});
