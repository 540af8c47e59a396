import { create } from 'zustand';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useEntitlement } from '@src/hooks/useApp';

import { testStoreTexts } from './texts';

const TEST_OUTCOMES = ['approve', 'decline', 'cancel'] as const;

/** How the test store answers Buy. */
export const useTestOutcome = create<{ outcome: (typeof TEST_OUTCOMES)[number] }>(() => ({
    outcome: 'approve',
}));

export const TestStorePanel = () => {
    const texts = testStoreTexts();
    const isPremium = useEntitlement((state) => state.isPremium);
    const chosen = useTestOutcome((state) => state.outcome);
    return (
        <TitledSection title={texts.title}>
            <ThemedText kind="note">{texts.about}</ThemedText>
            {!isPremium && (
                <ChoicePills
                    label={texts.outcome}
                    choices={TEST_OUTCOMES}
                    chosen={chosen}
                    nameOf={(outcome) => texts[outcome]}
                    onChoose={(outcome) => useTestOutcome.setState({ outcome })}
                    testIDPrefix="test-store"
                />
            )}
        </TitledSection>
    );
};
