import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { FadeIn } from '@src/components/ui/FadeIn';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { type Kind, kindById } from '@src/core/catalogue/kinds';
import { useApp, useNews } from '@src/hooks/useApp';
import { useBandText } from '@src/hooks/useBandText';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { useLeaveAfter } from '../hooks/useLeaveAfter';

const SECONDS_IN_SIGHT = 20;

const KindCard = ({ kind, isNew }: { kind: Kind; isNew: boolean }) => {
    const { t } = useTranslation();
    const { dismissEncounter } = useApp().news;
    const navigation = useNavigation();
    const styles = useSheet();
    const name = t(`kinds.${kind.id}.name`);
    const band = useBandText(kind);
    useLeaveAfter(SECONDS_IN_SIGHT, dismissEncounter);

    const words = [name, isNew && t('news.isNew'), kind.scientificName, band, t('news.openEntry')];
    const openEntry = () => {
        navigation.navigate('KindDetail', { kindId: kind.id });
        dismissEncounter();
    };

    return (
        <FadeIn>
            <Tappable
                testID="encounter-card"
                label={words.filter(Boolean).join(t('guide.separator'))}
                onPress={openEntry}
                style={styles.card}
            >
                <KindPicture kindId={kind.id} size={56} />
                <View style={styles.words}>
                    <View style={styles.nameRow}>
                        <ThemedText kind="label" style={styles.words}>
                            {name}
                        </ThemedText>
                        {isNew && (
                            <View style={styles.badge}>
                                <ThemedText kind="label" ink="onAccent" style={styles.small}>
                                    {t('news.isNew')}
                                </ThemedText>
                            </View>
                        )}
                    </View>
                    <ThemedText kind="note" ink="muted" style={[styles.small, styles.scientific]}>
                        {kind.scientificName}
                    </ThemedText>
                    <ThemedText kind="note" ink="muted" style={styles.small}>
                        {band}
                    </ThemedText>
                </View>
            </Tappable>
        </FadeIn>
    );
};

export const EncounterCard = () => {
    const encounter = useNews((news) => news.encounter);
    const kind = encounter && kindById(encounter.kindId);
    return kind && <KindCard key={encounter.id} kind={kind} isNew={encounter.isNew} />;
};

const useSheet = themedSheet((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: 6,
        paddingRight: space.s,
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
    },
    words: { flex: 1 },
    nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
    badge: {
        paddingHorizontal: space.s,
        paddingVertical: 1,
        borderRadius: corner.pill,
        backgroundColor: palette.accent,
    },
    small: { fontSize: 13, lineHeight: 17 },
    scientific: { fontStyle: 'italic' },
}));
