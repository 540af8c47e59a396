import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SubjectTotal } from '@src/core/records/periodFigures';
import { sumOf } from '@src/core/sumOf';
import { formatStudyTime } from '@src/i18n/dates';

import { CardLine } from './CardLine';

interface CardSubjectsProps {
    /** One point of the card's design. */
    unit: number;
    /** The largest first. */
    subjects: SubjectTotal[];
    colour: string;
}

const MOST_LINES = 4;
/** Beyond this a name may need a second line, and the text shrinks to leave room for it. */
const SHORT_NAME = 14;

/** A panel over the scenery, with the largest subjects and one line for the rest. */
export const CardSubjects = ({ unit, subjects, colour }: CardSubjectsProps) => {
    const { t } = useTranslation();
    const hasLongName = subjects
        .slice(0, MOST_LINES)
        .some(({ name }) => (name ?? '').length > SHORT_NAME);
    const size = (hasLongName ? 10.5 : 13) * unit;
    const namedCount = subjects.length > MOST_LINES || hasLongName ? MOST_LINES - 1 : MOST_LINES;
    const lines = subjects
        .slice(0, namedCount)
        .map(({ name, minutes }) => ({ name: name ?? '', minutes }));
    const rest = subjects.slice(namedCount);
    if (rest.length > 0) {
        lines.push({
            name: t('subjects.more', { count: rest.length }),
            minutes: sumOf(rest, ({ minutes }) => minutes),
        });
    }

    return (
        <View
            style={{
                marginHorizontal: 20 * unit,
                marginBottom: 4 * unit,
                paddingHorizontal: 12 * unit,
                paddingVertical: 7 * unit,
                gap: 2 * unit,
                borderRadius: 10 * unit,
                backgroundColor: colour,
            }}
        >
            {lines.map(({ name, minutes }, position) => (
                <View key={position} style={[styles.line, { gap: 8 * unit }]}>
                    <View style={styles.name}>
                        <CardLine size={size}>{name}</CardLine>
                    </View>
                    <CardLine size={size} kind="note">
                        {formatStudyTime(minutes)}
                    </CardLine>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({ line: { flexDirection: 'row' }, name: { flex: 1 } });
