import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectChoices } from '@src/components/subjects/SubjectChoices';
import { SubjectForm } from '@src/components/subjects/SubjectForm';
import { Notice } from '@src/components/ui/Notice';
import { ThemedText } from '@src/components/ui/ThemedText';
import { subjectIdOf } from '@src/core/records/subjects';
import { historyQueries } from '@src/data/history/historyQueries';
import { useApp } from '@src/hooks/useApp';
import { useHistory } from '@src/hooks/useHistory';
import { renameSubject } from '@src/state/subjects/subjectEdits';

/** The name of another subject joins the two, and the dialog says so before it is saved. */
export const RenameDialog = ({ oldName, onClose }: { oldName: string; onClose: () => void }) => {
    const { t } = useTranslation();
    const app = useApp();
    const [text, setText] = useState(oldName);
    const [isBlank, setIsBlank] = useState(false);
    const { data: used = [] } = useHistory(historyQueries.subjects());
    const renaming = useMutation({
        mutationFn: (name: string) => renameSubject(app, oldName, name, Date.now()),
        onSuccess: onClose,
    });
    const others = used.filter((name) => subjectIdOf(name) !== subjectIdOf(oldName));
    const joined = others.find((name) => subjectIdOf(name) === subjectIdOf(text));
    const problem = isBlank
        ? t('subjects.rename.blank')
        : renaming.isError
          ? t('subjects.unsaved')
          : undefined;

    const type = (typed: string) => {
        setText(typed);
        setIsBlank(false);
    };
    const save = (name: string | null) => {
        if (name === null) setIsBlank(true);
        else if (name === oldName) onClose();
        else renaming.mutate(joined ?? name);
    };

    return (
        <SubjectForm
            title={t('subjects.rename.title')}
            text={text}
            saveLabel={joined && t('subjects.rename.join')}
            problem={problem}
            isBusy={renaming.isPending}
            onChangeText={type}
            onSave={save}
            onClose={onClose}
        >
            {joined === undefined ? (
                <>
                    <ThemedText kind="note" ink="muted">
                        {t('subjects.rename.about', { name: oldName })}
                    </ThemedText>
                    {others.length > 0 && (
                        <ThemedText kind="label">{t('subjects.rename.others')}</ThemedText>
                    )}
                    <SubjectChoices names={others} search="" onChoose={type} />
                </>
            ) : (
                <Notice
                    testID="subject-joining"
                    glyph="information-circle"
                    message={t('subjects.rename.joining', { name: joined })}
                />
            )}
        </SubjectForm>
    );
};
