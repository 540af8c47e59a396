import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { plainSpellingOf } from '@src/core/records/subjects';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

interface SubjectChoicesProps<Name> {
    /** Null stands for no subject. */
    names: readonly Name[];
    /** Leaves out the names that do not hold this text. */
    search: string;
    chosen?: Name;
    onChoose: (name: Name) => void;
}

const SHOWN_AT_FIRST = 12;

export const SubjectChoices = <Name extends string | null>({
    names,
    search,
    chosen,
    onChoose,
}: SubjectChoicesProps<Name>) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const [isWhole, setIsWhole] = useState(false);
    const wanted = plainSpellingOf(search);
    const found = names.filter((name) => plainSpellingOf(name ?? '').includes(wanted));
    const shown = isWhole ? found : found.slice(0, SHOWN_AT_FIRST);
    const more = t('subjects.more', { count: found.length - shown.length });

    return (
        <View style={styles.choices}>
            {shown.map((name) => (
                <Tappable
                    key={name ?? ''}
                    testID={name === null ? 'subject-none' : 'subject-choice'}
                    label={name ?? t('subjects.none')}
                    onPress={() => onChoose(name)}
                    style={[styles.pill, name === chosen && styles.chosen]}
                >
                    <ThemedText kind="label" ink={name === chosen ? 'onAccent' : 'main'}>
                        {name ?? t('subjects.none')}
                    </ThemedText>
                </Tappable>
            ))}
            {shown.length < found.length && (
                <Tappable
                    testID="subject-more"
                    label={more}
                    onPress={() => setIsWhole(true)}
                    style={[styles.pill, styles.more]}
                >
                    <ThemedText kind="label" ink="accent">
                        {more}
                    </ThemedText>
                </Tappable>
            )}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    pill: {
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: space.l,
        paddingVertical: space.xs,
        borderRadius: corner.card,
        borderWidth: 1.5,
        borderColor: palette.well,
        backgroundColor: palette.well,
    },
    chosen: { backgroundColor: palette.accent, borderColor: palette.text.accent },
    more: { backgroundColor: palette.card },
}));
