import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import type { Identity } from '@src/data/account/accountState';
import { problemOf } from '@src/data/api/apiRequest';
import { useApp, useSync } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

const ACTIONS = [
    { name: 'replaceKey', testID: 'replace-key', isDestructive: false, call: 'replaceKey' },
    { name: 'signOut', testID: 'sign-out', isDestructive: false, call: 'signOut' },
    { name: 'delete', testID: 'delete-account', isDestructive: true, call: 'remove' },
] as const;

type Action = (typeof ACTIONS)[number];

/** What the question adds when this device and the account do not hold the same. */
const useWarnings = (name: Action['name'] | undefined, { keyState }: Identity) => {
    const { t } = useTranslation();
    const accountHasMore = useSync((view) => view.accountHasMore);
    const deviceHasMore = useSync((view) => view.deviceHasMore);
    if (name === 'signOut') {
        return [
            keyState === 'inDoubt' && t('account.key.inDoubt'),
            deviceHasMore && t('sync.gaps.signOut.device'),
            accountHasMore === 'yes' && t('sync.gaps.signOut.yes'),
        ];
    }
    if (name !== 'delete') return [];
    return [
        deviceHasMore && t('sync.gaps.delete.device'),
        accountHasMore !== 'no' && t(`sync.gaps.delete.${accountHasMore}`),
    ];
};

/** Nothing is typed here, so a key that is turned down has been replaced. */
const reasonOf = (error: unknown) =>
    problemOf(error) === 'unauthorized' ? 'keyReplaced' : problemOf(error);

interface AccountActionsProps {
    identity: Identity;
    canReplaceKey: boolean;
}

/** Replace the key, sign out and delete, each behind a question. */
export const AccountActions = ({ identity, canReplaceKey }: AccountActionsProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const isFocused = useIsFocused();
    const { account } = useApp();
    const [asked, setAsked] = useState<Action | null>(null);
    const warnings = useWarnings(asked?.name, identity);
    const acting = useMutation({ mutationFn: ({ call }: Action) => account[call]() });

    return (
        <View style={styles.actions}>
            {isFocused && acting.isError && (
                <ProblemBanner
                    message={t(`account.${acting.variables.name}.failed`, {
                        reason: t(`account.problems.${reasonOf(acting.error)}`),
                    })}
                />
            )}
            {ACTIONS.filter(({ name }) => canReplaceKey || name !== 'replaceKey').map((action) => (
                <PillButton
                    key={action.name}
                    testID={action.testID}
                    rank={action.isDestructive ? 'danger' : 'secondary'}
                    label={t(`account.${action.name}.action`)}
                    isBusy={acting.isPending && acting.variables === action}
                    isDisabled={acting.isPending}
                    onPress={() => {
                        acting.reset();
                        setAsked(action);
                    }}
                />
            ))}
            {isFocused && asked && (
                <ConfirmPrompt
                    title={t(`account.${asked.name}.title`)}
                    message={[
                        t(`account.${asked.name}.message`, { key: identity.key }),
                        ...warnings,
                    ]
                        .filter(Boolean)
                        .join('\n\n')}
                    confirmLabel={t(`account.${asked.name}.action`)}
                    isDestructive={asked.isDestructive}
                    onConfirm={() => {
                        setAsked(null);
                        acting.mutate(asked);
                    }}
                    onCancel={() => setAsked(null)}
                />
            )}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    actions: {
        gap: space.s,
        paddingTop: space.l,
        borderTopWidth: 1,
        borderColor: palette.hairline,
    },
}));
