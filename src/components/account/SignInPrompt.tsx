import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { KEY_LENGTH } from '@src/core/climberKey';
import { canSignIn } from '@src/data/account/accountState';
import { useAccount } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';

import { KeyField } from './KeyField';
import { SignInQuestionPrompt } from './SignInQuestionPrompt';
import { type SignInFailure, type SignInWay, useSignIn } from './useSignIn';

const KEY_FAULTS: SignInFailure['problem'][] = [
    'emptyKey',
    'malformedKey',
    'unauthorized',
    'keyReplaced',
    'accountGone',
];

const Intro = ({ topic }: { topic: 'create' | 'returning' | 'expired' }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.intro}>
            <ThemedText kind="heading" role="heading" aria-level={2}>
                {t(`account.prompt.${topic}.title`)}
            </ThemedText>
            <ThemedText ink="muted">{t(`account.prompt.${topic}.message`)}</ThemedText>
        </View>
    );
};

interface SignInPromptProps {
    onKeyAccepted?: () => void;
}

const WaysIn = ({ onKeyAccepted }: SignInPromptProps) => {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const keptKey = useAccount((state) => (state.status === 'refused' ? state.key : null));
    const [edited, setEdited] = useState<string | null>(null);
    const { running, failure, question, create, submitKey, clearFailure } = useSignIn(
        keptKey,
        onKeyAccepted,
    );

    const typed = edited ?? keptKey ?? '';
    const mainWay: SignInWay = keptKey === null ? 'create' : 'key';
    const button = (way: SignInWay, testID: string, onPress: () => void) => (
        <PillButton
            testID={testID}
            rank={way === mainWay ? 'primary' : 'secondary'}
            label={t(`account.prompt.submit.${way}`)}
            isBusy={running === way}
            isDisabled={running !== null}
            onPress={onPress}
        />
    );
    const problem = (way: SignInWay) =>
        isFocused &&
        failure?.way === way && (
            <ProblemBanner
                message={t(`account.problems.${failure.problem}`, { length: KEY_LENGTH })}
            />
        );

    const cards = [
        <Card key="create">
            <Intro topic="create" />
            {problem('create')}
            {button('create', 'create-account', create)}
        </Card>,
        <Card key="key">
            <Intro topic={mainWay === 'key' ? 'expired' : 'returning'} />
            <KeyField
                testID="key-input"
                value={typed}
                isInvalid={failure !== null && KEY_FAULTS.includes(failure.problem)}
                onChangeText={(text) => {
                    setEdited(text);
                    clearFailure();
                }}
                onSubmitEditing={() => submitKey(typed)}
            >
                {problem('key')}
            </KeyField>
            {button('key', 'sign-in', () => submitKey(typed))}
        </Card>,
    ];

    return (
        <View style={styles.cards}>
            {mainWay === 'create' ? cards : cards.reverse()}
            {question && <SignInQuestionPrompt key={question.question.topic} {...question} />}
        </View>
    );
};

/** The two ways in, while there is no session. After a 401 the kept key comes first, filled in. */
export const SignInPrompt = (props: SignInPromptProps) =>
    useAccount(canSignIn) && <WaysIn {...props} />;

const styles = StyleSheet.create({ cards: { gap: space.l }, intro: { gap: space.xs } });
