import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AccountProblem, accountProblemOf } from '@src/components/account/accountProblem';
import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { deleteAccount, signOut } from '@src/state/accountActions';
import { useAccount } from '@src/state/useAccount';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

const EXITS = [
    { name: 'signOut', testID: 'sign-out', isDestructive: false, take: signOut },
    { name: 'delete', testID: 'delete-account', isDestructive: true, take: deleteAccount },
] as const;

type Exit = (typeof EXITS)[number];

type Step =
    | { exit: Exit; stage: 'asking' | 'running' }
    | { exit: Exit; stage: 'failed'; problem: AccountProblem };

/** Sign out and delete, each behind a question. */
export const AccountExits = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const isFocused = useIsFocused();
    const key = useAccount((account) => account.key);
    const [step, setStep] = useState<Step | null>(null);

    const take = (exit: Exit) => {
        setStep({ exit, stage: 'running' });
        exit.take().then(
            () => setStep(null),
            (error: unknown) =>
                setStep({ exit, stage: 'failed', problem: accountProblemOf(error) }),
        );
    };

    return (
        <View style={styles.exits}>
            {isFocused && step?.stage === 'failed' && (
                <ProblemBanner
                    message={t(`account.${step.exit.name}.failed`, {
                        reason: t(`account.problems.${step.problem}`),
                    })}
                />
            )}
            {EXITS.map((exit) => (
                <PillButton
                    key={exit.name}
                    testID={exit.testID}
                    rank={exit.isDestructive ? 'danger' : 'secondary'}
                    label={t(`account.${exit.name}.action`)}
                    isBusy={step?.stage === 'running' && step.exit === exit}
                    isDisabled={step?.stage === 'running'}
                    onPress={() => setStep({ exit, stage: 'asking' })}
                />
            ))}
            {isFocused && step?.stage === 'asking' && (
                <ConfirmPrompt
                    title={t(`account.${step.exit.name}.title`)}
                    message={t(`account.${step.exit.name}.message`, { key })}
                    confirmLabel={t(`account.${step.exit.name}.action`)}
                    isDestructive={step.exit.isDestructive}
                    onConfirm={() => take(step.exit)}
                    onCancel={() => setStep(null)}
                />
            )}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    exits: { gap: space.s, paddingTop: space.l, borderTopWidth: 1, borderColor: palette.hairline },
}));
