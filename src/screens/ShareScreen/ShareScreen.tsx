import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import type { KindId } from '@src/core/catalogue/kinds';
import { mostMetOf } from '@src/core/records/mostMet';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { useAltitude } from '@src/hooks/useTimer';
import { shareImageOf } from '@src/platform/files/shareImage';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { AltitudeCard } from './components/AltitudeCard';

const WIDEST_CARD = 400;

export const ShareScreen = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const navigation = useNavigation();
    const room = Math.min(useWindowDimensions().width - 2 * space.l, WIDEST_CARD);
    const altitudeM = useAltitude();
    const finds = useHistory(historyQueries.finds());
    const mostMet = finds.data && mostMetOf(finds.data);

    const card = useRef<ViewInstance>(null);
    const [picturedId, setPicturedId] = useState<KindId>();
    // A phone captures whatever is drawn at that moment; the web waits for pictures by itself.
    const isDrawn = !finds.isPending && (Platform.OS === 'web' || picturedId === mostMet?.kind.id);
    const sharing = useMutation({
        mutationFn: (view: ViewInstance) => shareImageOf(view, `altitude-${altitudeM}m`),
    });

    return (
        <ScreenFrame title={t('share.title')} onBack={() => navigation.goBack()}>
            {/* Rounded here and not in the card, whose picture must have no clear corners. */}
            <View style={styles.mount}>
                <AltitudeCard
                    ref={card}
                    // A multiple of four keeps the height, 5/4 of it, whole.
                    width={room - (room % 4)}
                    altitudeM={altitudeM}
                    mostMet={mostMet}
                    onPictureLoad={() => setPicturedId(mostMet?.kind.id)}
                />
            </View>
            <View style={styles.actions}>
                {sharing.isError && <ProblemBanner message={t('share.failed')} />}
                <ReadProblem query={finds} />
                <PillButton
                    testID="share"
                    glyph="share-outline"
                    label={t('share.action')}
                    isBusy={sharing.isPending}
                    isDisabled={!isDrawn}
                    onPress={() => card.current && sharing.mutate(card.current)}
                />
            </View>
        </ScreenFrame>
    );
};

const useSheet = themedSheet((palette) => ({
    mount: {
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
    },
    actions: { width: '100%', maxWidth: WIDEST_CARD, alignSelf: 'center', gap: space.m },
}));
