import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { type Story, tallyFinds } from '@src/core/news/stories';
import { useFontScale } from '@src/platform/device/fontScale';
import { space } from '@src/theme/metrics';

import { NewBadge } from './NewBadge';

const MOST_PICTURE = 96;
/** Room for the longest word of a name, with the gap. */
const LEAST_CELL = 82;

export const ArrivalFinds = ({ stories, width }: { stories: Story[]; width: number }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const finds = tallyFinds(stories);
    const mostColumns = Math.floor(width / (LEAST_CELL * useFontScale()));
    const columns = Math.max(1, Math.min(mostColumns, finds.length));
    const cell = Math.floor((width - space.s * (columns - 1)) / columns);
    if (finds.length === 0) return null;

    return (
        <View style={styles.grid}>
            {finds.map(({ kind: { id }, isNew, count }) => {
                const name = t(`kinds.${id}.name`);
                const caption = count > 1 ? `${name} ×${count}` : name;
                const words = [caption, isNew && t('news.isNew'), t('news.openEntry')];
                return (
                    <Tappable
                        key={id}
                        testID={`arrival-find-${id}`}
                        label={words.filter(Boolean).join(t('guide.separator'))}
                        onPress={() => navigation.navigate('KindDetail', { kindId: id })}
                        style={[styles.find, { width: cell }]}
                    >
                        <View>
                            <KindPicture kindId={id} size={Math.min(cell, MOST_PICTURE)} />
                            <View style={styles.badge}>{isNew && <NewBadge />}</View>
                        </View>
                        <ThemedText kind="note" isCentred style={styles.name}>
                            {caption}
                        </ThemedText>
                    </Tappable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s },
    find: { alignItems: 'center', gap: 2 },
    badge: { position: 'absolute', top: space.xs, right: space.xs },
    name: { alignSelf: 'stretch', fontSize: 13, lineHeight: 17 },
});
