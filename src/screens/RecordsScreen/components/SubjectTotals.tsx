import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { COLOUR_COUNT, type PeriodFigures, type Tint } from '@src/core/records/periodFigures';
import { sumOf } from '@src/core/sumOf';
import { formatStudyTime } from '@src/i18n/dates';
import { space, TOUCH_TARGET } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { colourOfTint } from '@src/theme/subjectTints';

import { useColumns } from '../hooks/useColumns';
import { RenameDialog } from './RenameDialog';

interface LineProps {
    tint: Tint;
    name: string;
    minutes: number;
    glyph?: GlyphName;
}

/** Up to this many are all listed at once. */
const SHORT_LIST = COLOUR_COUNT + 3;
const GLYPH_SIZE = 14;

const Line = ({ tint, name, minutes, glyph }: LineProps) => {
    const palette = usePalette();
    return (
        <>
            <View style={[styles.swatch, { backgroundColor: colourOfTint(tint, palette) }]} />
            <ThemedText kind="label" style={styles.name}>
                {name}
            </ThemedText>
            <ThemedText kind="note" maxFontSizeMultiplier={1.4}>
                {formatStudyTime(minutes)}
            </ThemedText>
            <View style={styles.mark}>
                {glyph && <Glyph name={glyph} size={GLYPH_SIZE} colour={palette.text.muted} />}
            </View>
        </>
    );
};

/** The chart's legend. A tap on a subject renames it. Someone with no subjects sees nothing. */
export const SubjectTotals = ({ subjects }: Pick<PeriodFigures, 'subjects'>) => {
    const { t } = useTranslation();
    const rowStyle = [styles.row, useColumns().isWide && styles.half];
    const [isWhole, setIsWhole] = useState(false);
    const [toRename, setToRename] = useState<string | null>(null);
    const named = subjects.flatMap(({ name, ...total }) =>
        name === null ? [] : { ...total, name },
    );
    const unnamed = subjects.find(({ name }) => name === null);
    const isLong = subjects.length > SHORT_LIST;
    const folded = isLong ? named.filter(({ tint }) => tint === 'other') : [];
    const labelOf = (name: string, minutes: number) =>
        `${name}, ${t('records.minutes', { minutes })}`;

    const rowOf = ({ id, ...line }: (typeof named)[number]) => (
        <Tappable
            key={id}
            testID="subject-total"
            label={labelOf(line.name, line.minutes)}
            accessibilityHint={t('subjects.rename.hint')}
            onPress={() => setToRename(line.name)}
            style={rowStyle}
        >
            <Line {...line} glyph="pencil" />
        </Tappable>
    );
    const rest = {
        name: t('subjects.more', { count: folded.length }),
        minutes: sumOf(folded, ({ minutes }) => minutes),
    };

    return (
        <View style={styles.list}>
            {named.filter((total) => !folded.includes(total)).map(rowOf)}
            {folded.length > 0 && (
                <Tappable
                    testID="subject-totals-more"
                    label={labelOf(rest.name, rest.minutes)}
                    aria-expanded={isWhole}
                    onPress={() => setIsWhole(!isWhole)}
                    style={rowStyle}
                >
                    <Line {...rest} tint="other" glyph={isWhole ? 'chevron-up' : 'chevron-down'} />
                </Tappable>
            )}
            {isWhole && folded.map(rowOf)}
            {unnamed && named.length > 0 && (
                <View
                    accessible
                    role="group"
                    testID="subject-total"
                    aria-label={labelOf(t('subjects.none'), unnamed.minutes)}
                    style={rowStyle}
                >
                    <Line {...unnamed} name={t('subjects.none')} />
                </View>
            )}
            {toRename !== null && (
                <RenameDialog oldName={toRename} onClose={() => setToRename(null)} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        width: '100%',
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
    },
    swatch: { width: 14, height: 14, borderRadius: 4 },
    name: { flex: 1, minWidth: 0, paddingVertical: space.xs },
    mark: { width: GLYPH_SIZE },
    list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    half: { width: '47%' },
});
