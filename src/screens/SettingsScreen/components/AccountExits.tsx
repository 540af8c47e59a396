import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { accountProblemOf } from '@src/data/account/accountClient';
import { useAccount, useApp } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

const EXITS = [
    { name: 'signOut', testID: 'sign-out', isDestructive: false, action: 'signOut' },
    { name: 'delete', testID: 'delete-account', isDestructive: true, action: 'remove' },
] as const;

type Exit = (typeof EXITS)[number];

/** Sign out and delete, each behind a question. */
export const AccountExits = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const isFocused = useIsFocused();
    const key = useAccount((view) => view.key);
    const { account } = useApp();
    const [asked, setAsked] = useState<Exit | null>(null);
    const leaving = useMutation({ mutationFn: ({ action }: Exit) => account[action]() });

    return (
        <View style={styles.exits}>
            {isFocused && leaving.isError && (
                <ProblemBanner
                    message={t(`account.${leaving.variables.name}.failed`, {
                        reason: t(`account.problems.${accountProblemOf(leaving.error)}`),
                    })}
                />
            )}
            {EXITS.map((exit) => (
                <PillButton
                    key={exit.name}
                    testID={exit.testID}
                    rank={exit.isDestructive ? 'danger' : 'secondary'}
                    label={t(`account.${exit.name}.action`)}
                    isBusy={leaving.isPending && leaving.variables === exit}
                    isDisabled={leaving.isPending}
                    onPress={() => {
                        leaving.reset();
                        setAsked(exit);
                    }}
                />
            ))}
            {isFocused && asked && (
                <ConfirmPrompt
                    title={t(`account.${asked.name}.title`)}
                    message={t(`account.${asked.name}.message`, { key })}
                    confirmLabel={t(`account.${asked.name}.action`)}
                    isDestructive={asked.isDestructive}
                    onConfirm={() => {
                        setAsked(null);
                        leaving.mutate(asked);
                    }}
                    onCancel={() => setAsked(null)}
                />
            )}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    exits: { gap: space.s, paddingTop: space.l, borderTopWidth: 1, borderColor: palette.hairline },
}));
