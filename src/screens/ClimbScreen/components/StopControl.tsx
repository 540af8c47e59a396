import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import type { TimerPhase } from '@src/core/timer/readout';
import { useApp } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';

import { RoundControl } from './RoundControl';

export const StopControl = ({ phase }: { phase: TimerPhase }) => {
    const { t } = useTranslation();
    const { engine } = useApp();
    const sessionId = useTimer(({ timer }) => timer.run?.session.id);
    // The question is about one climb, so it goes away when that climb ends by itself.
    const [askedAbout, setAskedAbout] = useState<string>();
    const isResting = phase === 'resting';
    const isAsking = askedAbout !== undefined && askedAbout === sessionId && !isResting;

    return (
        <>
            <RoundControl
                testID="stop"
                glyph="stop"
                label={t(isResting ? 'climb.endRest' : 'climb.stop')}
                meaning={isResting ? 'endRest' : 'stop'}
                isDisabled={phase === 'idle'}
                onPress={() => (isResting ? void engine.stop() : setAskedAbout(sessionId))}
            />
            {isAsking && (
                <ConfirmPrompt
                    title={t('climb.stopPrompt.title')}
                    message={t('climb.stopPrompt.message')}
                    confirmLabel={t('climb.stopPrompt.confirm')}
                    cancelLabel={t('climb.stopPrompt.cancel')}
                    onConfirm={() => void engine.stop()}
                    onCancel={() => setAskedAbout(undefined)}
                />
            )}
        </>
    );
};
