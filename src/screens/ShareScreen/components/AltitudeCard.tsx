import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { Landscape } from '@src/components/scenery/Landscape';
import { Sky } from '@src/components/scenery/Sky';
import { lastMilestone } from '@src/core/catalogue/milestones';
import { formatAltitude, formatCount } from '@src/core/format';
import type { MostMet } from '@src/core/records/mostMet';
import { vistaAt } from '@src/theme/vista';

import { CardLine } from './CardLine';

interface AltitudeCardProps {
    ref: Ref<ViewInstance>;
    width: number;
    altitudeM: number;
    mostMet: MostMet | undefined;
    onPictureLoad: () => void;
}

/** The card is designed at this size and scaled whole, so that every device shares one picture. */
const DESIGN = { width: 360, height: 450 };
const HEADLINE = { largest: 62, room: 520 };

export const AltitudeCard = ({
    ref,
    width,
    altitudeM,
    mostMet,
    onPictureLoad,
}: AltitudeCardProps) => {
    const { t } = useTranslation();
    const unit = width / DESIGN.width;
    const { tints } = vistaAt(altitudeM);
    const altitude = formatAltitude(altitudeM);
    const milestone = lastMilestone(altitudeM);
    const size = { width, height: DESIGN.height * unit };

    return (
        // Android can capture only a view that is not flattened away, and needs it opaque.
        <View
            ref={ref}
            collapsable={false}
            testID="share-card"
            style={[size, { backgroundColor: tints.ground }]}
        >
            <View
                style={[
                    styles.sky,
                    { height: 188 * unit, paddingTop: 24 * unit, paddingHorizontal: 20 * unit },
                ]}
            >
                <Sky meters={altitudeM} />
                <CardLine size={12 * unit} isCaption isCentred>
                    {t('share.altitude')}
                </CardLine>
                <CardLine
                    size={Math.min(HEADLINE.largest, HEADLINE.room / altitude.length) * unit}
                    kind="figure"
                    isCentred
                >
                    {altitude}
                </CardLine>
                {milestone && (
                    <>
                        <CardLine size={12 * unit} kind="note" isCentred>
                            {t('share.passed', { height: formatAltitude(milestone.heightM) })}
                        </CardLine>
                        <CardLine size={17 * unit} kind="heading" isCentred>
                            {t(`milestones.${milestone.id}.name`)}
                        </CardLine>
                    </>
                )}
            </View>
            <View style={styles.scenery}>
                <Landscape meters={altitudeM} />
            </View>
            <View
                style={{
                    height: 120 * unit,
                    paddingHorizontal: 20 * unit,
                    backgroundColor: tints.ground,
                }}
            >
                <View style={[styles.companion, { gap: 14 * unit }]}>
                    {mostMet ? (
                        <>
                            <KindPicture
                                kindId={mostMet.kind.id}
                                size={68 * unit}
                                onLoad={onPictureLoad}
                            />
                            <View style={styles.words}>
                                <CardLine size={12 * unit} kind="note">
                                    {t('share.mostMet')}
                                </CardLine>
                                <CardLine size={18 * unit} kind="heading">
                                    {t(`kinds.${mostMet.kind.id}.name`)}
                                </CardLine>
                                <CardLine size={13 * unit} kind="note">
                                    {t('share.times', {
                                        count: mostMet.count,
                                        times: formatCount(mostMet.count),
                                    })}
                                </CardLine>
                            </View>
                        </>
                    ) : (
                        <CardLine size={17 * unit} kind="heading" isCentred>
                            {t('share.rule')}
                        </CardLine>
                    )}
                </View>
                <View style={{ paddingBottom: 14 * unit }}>
                    <CardLine size={10 * unit} isCaption isCentred>
                        {t('ui.appName')}
                    </CardLine>
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    sky: { justifyContent: 'center' },
    // The overlap hides a seam where the bands meet between two pixels.
    scenery: { flex: 1, marginVertical: -1 },
    companion: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    words: { flexShrink: 1 },
});
