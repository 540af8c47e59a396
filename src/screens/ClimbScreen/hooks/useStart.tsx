import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePrompt } from '@src/components/modals/ChoicePrompt';
import { phaseOf } from '@src/core/timer/readout';
import { useApp } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { formatTime } from '@src/i18n/dates';

interface Question {
    /** When the other device's climb ends. */
    until: number;
    /** The timer does not wait for the network, so the news can come just after Start. */
    hasStarted: boolean;
}

/** Start, Resume and Next climb, and the question if a climb runs on another device. */
export const useStart = (): { start: () => void; prompt: ReactNode } => {
    const { t } = useTranslation();
    const { engine, sync } = useApp();
    const [question, setQuestion] = useState<Question | null>(null);
    const isClimbing = useTimer(({ timer }) => phaseOf(timer) === 'climbing');
    // An alert's button, another tab or the deadline has settled it.
    if (question && question.hasStarted !== isClimbing) setQuestion(null);

    const askIfClimbingElsewhere = (hasStarted: boolean): boolean => {
        const until = sync.view.getState().elsewhereUntil ?? -Infinity;
        const isElsewhere = until > Date.now();
        if (isElsewhere) setQuestion({ until, hasStarted });
        return isElsewhere;
    };
    const start = async () => {
        if (askIfClimbingElsewhere(false)) return;
        await engine.start();
        await sync.whenDone();
        askIfClimbingElsewhere(true);
    };

    const close = () => setQuestion(null);
    const startAnyway = { label: t('sync.elsewhere.start'), onPress: () => void engine.start() };
    const keepClimbing = { label: t('sync.elsewhere.keep'), onPress: close };
    const stop = { label: t('sync.elsewhere.stop'), onPress: () => void engine.stop() };
    return {
        start: () => void start(),
        prompt: question && (
            <ChoicePrompt
                title={t('sync.elsewhere.title')}
                message={t('sync.elsewhere.message', { time: formatTime(question.until) })}
                choices={[
                    { testID: 'confirm', ...(question.hasStarted ? keepClimbing : startAnyway) },
                    {
                        testID: 'cancel',
                        ...(question.hasStarted ? stop : { label: t('ui.cancel'), onPress: close }),
                    },
                ]}
                appearsByItself={question.hasStarted}
                onClose={close}
            />
        ),
    };
};
