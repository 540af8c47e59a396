import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { problemOf } from '@src/data/api/apiRequest';
import { useAccount, useApp } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';

const WAYS_ON = { unreadable: 'load', deleting: 'settleDeletion', gone: 'signOut' } as const;

interface AccountNoticeProps {
    /** It stands in a card already. */
    isPlain?: boolean;
    /** The user has let go of an account that is gone. */
    onDismiss?: () => void;
}

const Trouble = ({
    status,
    isPlain = false,
    onDismiss,
}: AccountNoticeProps & { status: keyof typeof WAYS_ON }) => {
    const { t } = useTranslation();
    const { account } = useApp();
    const isFocused = useIsFocused();
    const wayOn = useMutation({
        mutationFn: () => account[WAYS_ON[status]](),
        onSuccess: status === 'gone' ? onDismiss : undefined,
    });
    const Frame = isPlain ? View : Card;
    return (
        <Frame style={styles.frame}>
            <View role="status" style={styles.words}>
                <ThemedText
                    testID={isPlain ? 'sync-state' : 'account-notice'}
                    kind={isPlain ? 'strong' : 'heading'}
                >
                    {t(`account.notices.${status}.title`)}
                </ThemedText>
                <ThemedText kind={isPlain ? 'note' : 'body'} ink="muted">
                    {t(`account.notices.${status}.message`)}
                </ThemedText>
            </View>
            {isFocused && wayOn.isError && (
                <ProblemBanner message={t(`account.problems.${problemOf(wayOn.error)}`)} />
            )}
            <PillButton
                testID="account-way-on"
                rank="secondary"
                label={t(`account.notices.${status}.action`)}
                appearsByItself
                isBusy={wayOn.isPending}
                onPress={() => wayOn.mutate()}
            />
        </Frame>
    );
};

/** What is wrong with the account and the way on, or nothing. A refused token has the sign-in prompt. */
export const AccountNotice = (props: AccountNoticeProps) => {
    const status = useAccount((state) => state.status);
    const isTrouble = status === 'unreadable' || status === 'deleting' || status === 'gone';
    return isTrouble && <Trouble key={status} status={status} {...props} />;
};

const styles = StyleSheet.create({ frame: { gap: space.m }, words: { gap: space.xs } });
