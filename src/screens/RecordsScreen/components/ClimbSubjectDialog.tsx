import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SubjectPicker } from '@src/components/subjects/SubjectPicker';
import { subjectNameOf } from '@src/core/records/subjects';
import type { Session } from '@src/core/sessions/session';
import { useApp } from '@src/hooks/useApp';
import { changeSubjectOf } from '@src/state/subjects/subjectEdits';

/** Changes one climb's subject. It stays open, with what was typed, if that cannot be saved. */
export const ClimbSubjectDialog = ({
    session,
    onClose,
}: {
    session: Session;
    onClose: () => void;
}) => {
    const { t } = useTranslation();
    const app = useApp();
    const current = subjectNameOf(session);
    const change = useMutation({
        mutationFn: (name: string | null) => changeSubjectOf(app, session, name, Date.now()),
        onSuccess: onClose,
    });
    return (
        <SubjectPicker
            title={t('subjects.forThisClimb')}
            current={current}
            problem={change.isError ? t('subjects.unsaved') : undefined}
            isBusy={change.isPending}
            onChoose={(name) => (name === current ? onClose() : change.mutate(name))}
            onClose={onClose}
        />
    );
};
