import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { lastMilestone } from '@src/core/catalogue/milestones';
import { formatCount } from '@src/core/format';
import { mostMetOf } from '@src/core/records/mostMet';
import { PERIOD_KINDS } from '@src/core/records/periods';
import { sumOf } from '@src/core/sumOf';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { useAltitude, useToday } from '@src/hooks/useTimer';
import { formatDay, formatStudyTime, formatSpan } from '@src/i18n/dates';
import { shareImageOf } from '@src/platform/files/shareImage';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { AltitudeCard } from './components/AltitudeCard';

const WIDEST_CARD = 400;
const NARROWEST_CARD = 224;
/** What the title, the pills and the button take of the window's height. */
const CONTROLS_HEIGHT = 230;
const SPANS = ['day', 'week', 'all'] as const;

export const ShareScreen = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const navigation = useNavigation();
    const { width, height } = useWindowDimensions();
    const room = Math.min(
        width - 2 * space.l,
        WIDEST_CARD,
        Math.max(NARROWEST_CARD, (height - CONTROLS_HEIGHT) * 0.8),
    );
    const altitudeM = useAltitude();
    const today = useToday();
    const milestone = lastMilestone(altitudeM);
    const finds = useHistory(historyQueries.finds());
    const mostMet = finds.data && mostMetOf(finds.data);

    const [span, setSpan] = useState<(typeof SPANS)[number]>('all');
    const [hasSubjects, setHasSubjects] = useState(false);
    const days = span === 'all' ? null : PERIOD_KINDS[span].around(today);
    const totals = useHistory(historyQueries.subjectTotals(span, today));
    // The last answer stays up while the next is read, and must not be shown under another name.
    const isCounted = totals.data?.span === span;
    const subjects = totals.data?.span === span ? totals.data.subjects : [];
    const named = subjects.filter(({ name }) => name !== null);
    // A metre is a minute, so all time is the altitude, deleted climbs included.
    const minutes = days ? sumOf(subjects, (subject) => subject.minutes) : altitudeM;

    const card = useRef<ViewInstance>(null);
    const [picturedIds, setPicturedIds] = useState<string[]>([]);
    // A phone captures whatever is drawn at that moment; the web waits for pictures by itself.
    const hasPictures = [milestone?.id, mostMet?.kind.id].every(
        (id) => Platform.OS === 'web' || id === undefined || picturedIds.includes(id),
    );
    const isDrawn =
        !finds.isPending && hasPictures && (isCounted || (days === null && !hasSubjects));
    const sharing = useMutation({
        mutationFn: (view: ViewInstance) => shareImageOf(view, `altitude-${altitudeM}m`),
    });

    return (
        <ScreenFrame title={t('share.title')} onBack={() => navigation.goBack()}>
            <View style={styles.column}>
                <ChoicePills
                    label={t('records.period')}
                    isLabelHidden
                    choices={SPANS}
                    chosen={span}
                    nameOf={(choice) => t(`share.spans.${choice}`)}
                    onChoose={setSpan}
                    testIDPrefix="share-span"
                />
                {/* Rounded here and not in the card, whose picture must have no clear corners. */}
                <View style={styles.mount}>
                    <AltitudeCard
                        ref={card}
                        // A multiple of four keeps the height, 5/4 of it, whole.
                        width={room - (room % 4)}
                        altitudeM={altitudeM}
                        time={
                            days && !isCounted
                                ? t(`share.spans.${span}`)
                                : t(`share.time.${span}`, {
                                      time: formatStudyTime(minutes),
                                      meters: formatCount(minutes),
                                  })
                        }
                        date={
                            days && span === 'week'
                                ? formatSpan(days, { hasYear: true })
                                : formatDay(today, 'fullDate')
                        }
                        milestone={milestone}
                        mostMet={mostMet}
                        subjects={hasSubjects ? named : []}
                        onPictureLoad={(id) => setPicturedIds((ids) => [...ids, id])}
                    />
                </View>
                {sharing.isError && <ProblemBanner message={t('share.failed')} />}
                <ReadProblem query={finds.isError ? finds : totals} />
                <PillButton
                    testID="share"
                    glyph="share-outline"
                    label={t('share.action')}
                    isBusy={sharing.isPending}
                    isDisabled={!isDrawn}
                    onPress={() => card.current && sharing.mutate(card.current)}
                />
                {(named.length > 0 || hasSubjects) && (
                    <SwitchRow
                        testID="share-subjects"
                        label={t('share.showSubjects')}
                        isOn={hasSubjects}
                        onChange={setHasSubjects}
                    />
                )}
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
    column: { width: '100%', maxWidth: WIDEST_CARD, alignSelf: 'center', gap: space.m },
}));
