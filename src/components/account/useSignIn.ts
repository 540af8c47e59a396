import { useState } from 'react';

import { normalizeClimberKey } from '@src/core/climberKey';
import { createAccount, signInWithKey } from '@src/state/accountActions';

import { type AccountProblem, accountProblemOf } from './accountProblem';
import { presentNewKey } from './useNewKey';

export type SignInWay = 'create' | 'key';

export interface SignInFailure {
    way: SignInWay;
    problem: AccountProblem | 'emptyKey' | 'malformedKey';
}

interface SwitchQuestion {
    way: SignInWay;
    answer: (isAgreed: boolean) => void;
}

export const useSignIn = (onKeyAccepted?: () => void) => {
    const [running, setRunning] = useState<SignInWay | null>(null);
    const [failure, setFailure] = useState<SignInFailure | null>(null);
    const [question, setQuestion] = useState<SwitchQuestion | null>(null);

    const askAboutSwitch = (way: SignInWay) =>
        new Promise<boolean>((answer) => setQuestion({ way, answer })).finally(() =>
            setQuestion(null),
        );

    const attempt = async (way: SignInWay, enter: typeof createAccount, onEntered?: () => void) => {
        if (running !== null) return;
        setRunning(way);
        setFailure(null);
        try {
            if (await enter(() => askAboutSwitch(way))) onEntered?.();
        } catch (error) {
            setFailure({ way, problem: accountProblemOf(error) });
        }
        setRunning(null);
    };

    const submitKey = (typed: string) => {
        const key = normalizeClimberKey(typed);
        if (key === null) {
            setFailure({ way: 'key', problem: typed.trim() === '' ? 'emptyKey' : 'malformedKey' });
            return;
        }
        void attempt('key', (confirmSwitch) => signInWithKey(key, confirmSwitch), onKeyAccepted);
    };

    return {
        running,
        failure,
        question,
        submitKey,
        create: () => void attempt('create', createAccount, presentNewKey),
        clearFailure: () => setFailure(null),
    };
};
