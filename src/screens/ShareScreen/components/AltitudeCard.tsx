import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { MilestonePicture } from '@src/components/pictures/MilestonePicture';
import { Landscape } from '@src/components/scenery/Landscape';
import { Sky } from '@src/components/scenery/Sky';
import { lengthOfAltitude } from '@src/components/ui/AltitudeText';
import type { Milestone } from '@src/core/catalogue/milestones';
import { formatAltitude, formatCount } from '@src/core/format';
import type { MostMet } from '@src/core/records/mostMet';
import type { SubjectTotal } from '@src/core/records/periodFigures';
import { vistaAt } from '@src/theme/vista';

import { CardBadge } from './CardBadge';
import { CardLine } from './CardLine';
import { CardSubjects } from './CardSubjects';

interface AltitudeCardProps {
    ref: Ref<ViewInstance>;
    width: number;
    altitudeM: number;
    /** "Today 2 h 5 min · +125 m" */
    time: string;
    date: string;
    milestone: Milestone | undefined;
    mostMet: MostMet | undefined;
    subjects: SubjectTotal[];
    /** With the id of the milestone or the kind. */
    onPictureLoad: (id: string) => void;
}

/** The card is designed at this size and scaled whole, so that every device shares one picture. */
const DESIGN = { width: 360, height: 450 };
const HEADLINE = { largest: 56, room: 520 };
const PICTURE = 44;

export const AltitudeCard = ({
    ref,
    width,
    altitudeM,
    time,
    date,
    milestone,
    mostMet,
    subjects,
    onPictureLoad,
}: AltitudeCardProps) => {
    const { t } = useTranslation();
    const unit = width / DESIGN.width;
    const { tints } = vistaAt(altitudeM);
    const altitude = formatAltitude(altitudeM);
    const size = { width, height: DESIGN.height * unit };
    const sides = { paddingHorizontal: 20 * unit };

    return (
        // Android can capture only a view that is not flattened away, and needs it opaque.
        <View
            ref={ref}
            collapsable={false}
            testID="share-card"
            style={[size, { backgroundColor: tints.ground }]}
        >
            <View style={[sides, { height: 164 * unit, paddingTop: 22 * unit }]}>
                <Sky meters={altitudeM} />
                <CardLine size={12 * unit} isCaption isCentred>
                    {t('share.altitude')}
                </CardLine>
                <CardLine
                    size={
                        Math.min(HEADLINE.largest, HEADLINE.room / lengthOfAltitude(altitude)) *
                        unit
                    }
                    kind="figure"
                    isCentred
                >
                    {altitude}
                </CardLine>
                <CardLine size={17 * unit} kind="heading" isCentred>
                    {time}
                </CardLine>
                <CardLine size={12 * unit} kind="note" isCentred>
                    {date}
                </CardLine>
            </View>
            <View style={styles.scenery}>
                <View style={StyleSheet.absoluteFill}>
                    <Landscape meters={altitudeM} />
                </View>
                {subjects.length > 0 && (
                    <CardSubjects unit={unit} subjects={subjects} colour={tints.ground} />
                )}
            </View>
            <View
                style={[
                    sides,
                    { gap: 8 * unit, paddingVertical: 12 * unit, backgroundColor: tints.ground },
                ]}
            >
                {milestone && (
                    <CardBadge
                        unit={unit}
                        name={t(`milestones.${milestone.id}.name`)}
                        detail={formatAltitude(milestone.heightM)}
                        caption={t('share.passed')}
                    >
                        <MilestonePicture
                            milestoneId={milestone.id}
                            size={PICTURE * unit}
                            onLoad={() => onPictureLoad(milestone.id)}
                        />
                    </CardBadge>
                )}
                {mostMet && (
                    <CardBadge
                        unit={unit}
                        name={t(`kinds.${mostMet.kind.id}.name`)}
                        detail={t('share.times', {
                            count: mostMet.count,
                            times: formatCount(mostMet.count),
                        })}
                        caption={t('share.mostMet')}
                    >
                        <KindPicture
                            kindId={mostMet.kind.id}
                            size={PICTURE * unit}
                            onLoad={() => onPictureLoad(mostMet.kind.id)}
                        />
                    </CardBadge>
                )}
                <View style={[styles.foot, { paddingTop: 2 * unit }]}>
                    <CardLine size={11 * unit}>{t('share.rule')}</CardLine>
                    <CardLine size={10 * unit} isCaption>
                        {t('ui.appName')}
                    </CardLine>
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    // The overlap hides a seam where the bands meet between two pixels.
    scenery: { flex: 1, justifyContent: 'flex-end', marginVertical: -1 },
    foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
