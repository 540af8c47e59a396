import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { normalizeClimberKey } from '@src/core/climberKey';
import { type AccountProblem, accountProblemOf } from '@src/data/account/accountClient';
import { useApp } from '@src/hooks/useApp';

export type SignInWay = 'create' | 'key';

export interface SignInFailure {
    way: SignInWay;
    problem: AccountProblem | 'emptyKey' | 'malformedKey';
}

interface Attempt {
    way: SignInWay;
    typedKey?: string;
}

interface SwitchQuestion {
    way: SignInWay;
    answer: (isAgreed: boolean) => void;
}

const failureOf = ({ way, typedKey }: Attempt, error: unknown): SignInFailure => {
    if (typedKey?.trim() === '') return { way, problem: 'emptyKey' };
    const isMalformed = typedKey !== undefined && normalizeClimberKey(typedKey) === null;
    return { way, problem: isMalformed ? 'malformedKey' : accountProblemOf(error) };
};

export const useSignIn = (onKeyAccepted?: () => void) => {
    const { account } = useApp();
    const [question, setQuestion] = useState<SwitchQuestion | null>(null);

    const entry = useMutation({
        mutationFn: ({ way, typedKey }: Attempt) => {
            const confirmSwitch = () =>
                new Promise<boolean>((answer) => setQuestion({ way, answer })).finally(() =>
                    setQuestion(null),
                );
            return typedKey === undefined
                ? account.create(confirmSwitch)
                : account.signIn(typedKey, confirmSwitch);
        },
        onSuccess: (isSignedIn, { way }) => {
            if (isSignedIn && way === 'key') onKeyAccepted?.();
        },
    });
    // The keyboard's Enter is not disabled with the buttons.
    const attempt = (next: Attempt) => {
        if (!entry.isPending) entry.mutate(next);
    };

    return {
        question,
        running: entry.isPending ? entry.variables.way : null,
        failure: entry.isError ? failureOf(entry.variables, entry.error) : null,
        create: () => attempt({ way: 'create' }),
        submitKey: (typedKey: string) => attempt({ way: 'key', typedKey }),
        clearFailure: () => {
            if (entry.isError) entry.reset();
        },
    };
};
