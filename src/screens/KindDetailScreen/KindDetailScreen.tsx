import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { KindPicture } from '@src/components/pictures/KindPicture';
import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { HIGHEST_RARITY, type Kind, kindById, type KindId } from '@src/core/catalogue/kinds';
import type { Find } from '@src/core/encounters/finds';
import { formatCount } from '@src/core/format';
import { historyQueries } from '@src/data/history/historyQueries';
import { useApp, useNews } from '@src/hooks/useApp';
import { useBandText } from '@src/hooks/useBandText';
import { useHistory } from '@src/hooks/useHistory';
import { useIsWatched } from '@src/hooks/useTimer';
import { formatDay } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { Fact } from './components/Fact';

interface EntryProps {
    kind: Kind;
    find: Find | undefined;
}

const PORTRAIT = 184;

const Entry = ({ kind, find }: EntryProps) => {
    const { t } = useTranslation();
    const band = useBandText(kind);
    const { news } = useApp();
    const isUnopened = useNews(({ unopenedKindIds }) => unopenedKindIds.includes(kind.id));
    const isRead = useIsWatched() && find !== undefined;

    useEffect(() => {
        if (isRead && isUnopened) news.markOpened(kind.id);
    }, [news, kind.id, isRead, isUnopened]);

    return (
        // A keyboard can scroll only what it can focus.
        <View testID="kind-detail" tabIndex={0} style={styles.entry}>
            <View style={styles.portrait}>
                <KindPicture kindId={kind.id} size={PORTRAIT} isSilhouette={!find} />
            </View>
            <View style={styles.names}>
                <ThemedText kind="heading" role="heading" aria-level={2} isCentred>
                    {find ? t(`kinds.${kind.id}.name`) : t('guide.notFound')}
                </ThemedText>
                {find && (
                    <ThemedText ink="muted" isCentred style={styles.scientific}>
                        {kind.scientificName}
                    </ThemedText>
                )}
            </View>
            {find && <ThemedText>{t(`kinds.${kind.id}.description`)}</ThemedText>}
            <Card>
                <Fact glyph="swap-vertical" text={band} testID="kind-band" />
                {find && (
                    <>
                        <Fact
                            glyph="star-outline"
                            testID="kind-rarity"
                            text={t('guide.rarity', {
                                rarity: kind.rarity,
                                highest: HIGHEST_RARITY,
                            })}
                        />
                        <Fact
                            glyph="eye-outline"
                            testID="times-met"
                            text={t('guide.timesMet', {
                                count: find.count,
                                times: formatCount(find.count),
                            })}
                        />
                        <Fact
                            glyph="calendar-outline"
                            testID="first-met"
                            text={t('guide.firstMet', {
                                date: formatDay(find.firstMetOn, 'fullDate'),
                            })}
                        />
                    </>
                )}
            </Card>
        </View>
    );
};

export const KindDetailScreen = ({ route }: StaticScreenProps<{ kindId: KindId }>) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const finds = useHistory(historyQueries.finds());
    const kind = kindById(route.params.kindId);
    return (
        <ScreenFrame title={t('guide.tab')} onBack={() => navigation.goBack()}>
            <ReadProblem query={finds} />
            {kind && finds.data && <Entry kind={kind} find={finds.data.get(kind.id)} />}
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    entry: { gap: space.l },
    portrait: { alignSelf: 'center' },
    names: { gap: 2 },
    scientific: { fontStyle: 'italic' },
});
