import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ThemedText } from '@src/components/ui/ThemedText';
import { distinctSubjects, subjectIdOf } from '@src/core/records/subjects';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';

import { SubjectChoices } from './SubjectChoices';
import { SubjectForm } from './SubjectForm';

interface SubjectPickerProps {
    title: string;
    current: string | null;
    problem?: string;
    isBusy?: boolean;
    onChoose: (name: string | null) => void;
    onClose: () => void;
}

/** Type a subject, or tap one of those used before, newest first. */
export const SubjectPicker = ({ current, onChoose, ...form }: SubjectPickerProps) => {
    const { t } = useTranslation();
    const [typed, setTyped] = useState<string>();
    const query = useHistory(historyQueries.recentSubjects());
    const used = query.data ?? [];
    const names = [...distinctSubjects([current, ...used]).values()];
    // Another spelling of a known subject is that subject, so the lists keep one spelling.
    const asKnown = (name: string | null) => distinctSubjects(used).get(subjectIdOf(name)) ?? name;

    return (
        <SubjectForm
            {...form}
            text={typed ?? current ?? ''}
            onChangeText={setTyped}
            onSave={(name) => onChoose(asKnown(name))}
        >
            <ReadProblem query={query} />
            {query.isSuccess && names.length === 0 && (
                <ThemedText kind="note" ink="muted">
                    {t('subjects.about')}
                </ThemedText>
            )}
            <SubjectChoices
                names={current === null ? names : [null, ...names]}
                search={typed ?? ''}
                chosen={current}
                onChoose={onChoose}
            />
        </SubjectForm>
    );
};
