import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { normalizeClimberKey } from '@src/core/climberKey';
import { type Problem, problemOf } from '@src/data/api/apiRequest';
import { useApp } from '@src/hooks/useApp';
import type { AskUser, SignInChoice, SignInQuestion } from '@src/state/account/signIn';

export type SignInWay = 'create' | 'key';

export interface SignInFailure {
    way: SignInWay;
    problem: Problem | 'emptyKey' | 'malformedKey' | 'keyReplaced';
}

interface Attempt {
    way: SignInWay;
    typedKey?: string;
}

export interface OpenQuestion {
    way: SignInWay;
    question: SignInQuestion;
    answer: (choice: SignInChoice) => void;
}

const problemWith = (typedKey: string | undefined, keptKey: string | null, error: unknown) => {
    const problem = problemOf(error);
    if (typedKey === undefined) return problem;
    if (typedKey.trim() === '') return 'emptyKey';
    const key = normalizeClimberKey(typedKey);
    if (key === null) return 'malformedKey';
    // The app filled this key in, so there is no typing slip in it.
    return key === keptKey && problem === 'unauthorized' ? 'keyReplaced' : problem;
};

export const useSignIn = (keptKey: string | null, onKeyAccepted?: () => void) => {
    const { account } = useApp();
    const [question, setQuestion] = useState<OpenQuestion | null>(null);

    const entry = useMutation({
        mutationFn: ({ way, typedKey }: Attempt) => {
            const ask: AskUser = (asked) =>
                new Promise<SignInChoice>((answer) =>
                    setQuestion({ way, question: asked, answer }),
                ).finally(() => setQuestion(null));
            return typedKey === undefined ? account.create(ask) : account.signIn(typedKey, ask);
        },
        onSuccess: (isSignedIn, { way }) => {
            if (isSignedIn && way === 'key') onKeyAccepted?.();
        },
    });
    // The keyboard's Enter is not disabled with the buttons.
    const attempt = (next: Attempt) => {
        if (!entry.isPending) entry.mutate(next);
    };

    const failure: SignInFailure | null = entry.isError
        ? {
              way: entry.variables.way,
              problem: problemWith(entry.variables.typedKey, keptKey, entry.error),
          }
        : null;

    return {
        question,
        running: entry.isPending ? entry.variables.way : null,
        failure,
        create: () => attempt({ way: 'create' }),
        submitKey: (typedKey: string) => attempt({ way: 'key', typedKey }),
        clearFailure: () => {
            if (entry.isError) entry.reset();
        },
    };
};
