import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Dialog } from '@src/components/modals/Dialog';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { OutlinedInput } from '@src/components/ui/OutlinedInput';
import { ThemedText } from '@src/components/ui/ThemedText';
import { MAX_SUBJECT_LENGTH, subjectNameSchema } from '@src/core/sessions/session';
import { space } from '@src/theme/metrics';

interface SubjectFormProps {
    title: string;
    text: string;
    saveLabel?: string;
    /** Why the last save did not go through. */
    problem?: string;
    isBusy?: boolean;
    onChangeText: (text: string) => void;
    /** With null if the field is blank. */
    onSave: (name: string | null) => void;
    onClose: () => void;
}

/** A dialog with the field for a subject's name. Its children scroll beneath the field. */
export const SubjectForm = ({
    title,
    text,
    saveLabel,
    problem,
    isBusy = false,
    onChangeText,
    onSave,
    onClose,
    children,
}: PropsWithChildren<SubjectFormProps>) => {
    const { t } = useTranslation();
    const [refusedText, setRefusedText] = useState<string>();
    const isRefused = refusedText === text;
    const message = isRefused ? t('subjects.tooLong', { most: MAX_SUBJECT_LENGTH }) : problem;

    // Checked only here: a `maxLength` would cut a reading that an IME has yet to convert.
    const save = () => {
        const name = subjectNameSchema.safeParse(text);
        if (!name.success) setRefusedText(text);
        else if (!isBusy) onSave(name.data);
    };

    return (
        <Dialog title={title} hasField onClose={onClose}>
            <View style={styles.titleRow}>
                <ThemedText
                    kind="heading"
                    role="heading"
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                >
                    {title}
                </ThemedText>
                <GlyphButton
                    testID="cancel"
                    glyph="close"
                    label={t('ui.cancel')}
                    onPress={onClose}
                />
            </View>
            <View style={styles.fieldRow}>
                <OutlinedInput
                    testID="subject-input"
                    label={t('subjects.field')}
                    isInvalid={isRefused}
                    value={text}
                    placeholder={t('subjects.field')}
                    enterKeyHint="done"
                    selectTextOnFocus
                    onChangeText={onChangeText}
                    onSubmitEditing={save}
                    style={styles.input}
                />
                <PillButton
                    testID="subject-save"
                    label={saveLabel ?? t('subjects.save')}
                    isBusy={isBusy}
                    onPress={save}
                />
            </View>
            {message !== undefined && <ProblemBanner message={message} />}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.below}>
                {children}
            </ScrollView>
        </Dialog>
    );
};

const styles = StyleSheet.create({
    titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
    title: { flex: 1 },
    fieldRow: { flexDirection: 'row', gap: space.s },
    input: { flex: 1, minWidth: 0 },
    below: { gap: space.s, paddingTop: space.xs },
});
