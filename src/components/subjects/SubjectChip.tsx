import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { isUnderWay, subjectOf } from '@src/core/timer/readout';
import { useApp, useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { chooseSubject } from '@src/state/subjects/subjectEdits';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { SubjectPicker } from './SubjectPicker';

/** The subject of the climb under way, or else of the next one. */
export const SubjectChip = () => {
    const { t } = useTranslation();
    const app = useApp();
    const next = useSettings((state) => state.subject);
    const isClimbing = useTimer(({ timer }) => isUnderWay(timer));
    const present = useTimer(({ timer }) => subjectOf(timer));
    const [isOpen, setIsOpen] = useState(false);
    const name = isClimbing ? present : next;

    return (
        <>
            <Tappable
                testID="subject-pick"
                label={name === null ? t('subjects.add') : t('subjects.change', { name })}
                onPress={() => setIsOpen(true)}
                style={styles.target}
            >
                <View style={styles.chip}>
                    <Glyph
                        name={name === null ? 'pricetag-outline' : 'pricetag'}
                        size={15}
                        colour={skyPalette.text}
                    />
                    <ThemedText
                        kind="label"
                        ink="onSky"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        style={styles.name}
                    >
                        {name ?? t('subjects.add')}
                    </ThemedText>
                </View>
            </Tappable>
            {isOpen && (
                <SubjectPicker
                    title={t(isClimbing ? 'subjects.forThisClimb' : 'subjects.forNextClimb')}
                    current={name}
                    onChoose={(chosen) => {
                        setIsOpen(false);
                        void chooseSubject(app, chosen);
                    }}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    target: { flexShrink: 1, alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' },
    chip: {
        height: 34,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: space.m,
        borderRadius: corner.pill,
        borderWidth: 1,
        borderColor: skyPalette.track,
    },
    name: { flexShrink: 1 },
});
