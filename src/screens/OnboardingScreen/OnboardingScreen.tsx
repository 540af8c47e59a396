import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '@src/components/scenery/Landscape';
import { Sky } from '@src/components/scenery/Sky';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAlerts } from '@src/hooks/useAlerts';
import { useApp } from '@src/hooks/useApp';
import { centredColumn, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { AlertsDrawing, CampDrawing, TrailDrawing } from './components/drawings';

const PANELS = [
    { name: 'climb', meters: 0, Drawing: TrailDrawing },
    { name: 'rest', meters: 4200, Drawing: CampDrawing },
    { name: 'alerts', meters: 13000, Drawing: AlertsDrawing },
] as const;

export const OnboardingScreen = () => {
    const { t } = useTranslation();
    const styles = useSheet();
    const { top, bottom } = useSafeAreaInsets();
    const { settings } = useApp();
    const { standing, ask } = useAlerts();
    const [step, setStep] = useState(0);
    const { name, meters, Drawing } = PANELS[step] ?? PANELS[0];
    const isLast = step === PANELS.length - 1;
    const willAsk =
        isLast && (standing === 'askable' || standing === 'unknown' || standing === null);

    const finish = () => settings.change('hasOnboarded', true);
    const advance = () => {
        // The answer may never come, and the timer works without it.
        if (willAsk) ask();
        if (isLast) finish();
        else setStep(step + 1);
    };
    const lastLabel = t(willAsk ? 'permission.turnOn' : 'onboarding.begin');

    return (
        <View style={[styles.page, { paddingBottom: bottom + space.s }]}>
            <StatusBar style="light" />
            <View style={[styles.sky, { minHeight: top + space.l }]}>
                <Sky meters={meters} />
            </View>
            <View style={styles.picture}>
                <Landscape meters={meters}>
                    <Drawing />
                </Landscape>
            </View>
            <ScrollView style={styles.words} contentContainerStyle={styles.column}>
                <View
                    accessible
                    role="img"
                    aria-label={t('onboarding.step', { step: step + 1, total: PANELS.length })}
                    style={styles.dots}
                >
                    {PANELS.map((panel) => (
                        <View
                            key={panel.name}
                            style={[styles.dot, panel.name === name && styles.currentDot]}
                        />
                    ))}
                </View>
                <View aria-live="polite" style={styles.message}>
                    <ThemedText kind="title" role="heading" maxFontSizeMultiplier={1.4} isCentred>
                        {t(`onboarding.${name}.title`)}
                    </ThemedText>
                    <ThemedText ink="muted" isCentred>
                        {t(`onboarding.${name}.message`)}
                    </ThemedText>
                </View>
            </ScrollView>
            <View style={styles.buttons}>
                <PillButton
                    testID="onboarding-next"
                    label={isLast ? lastLabel : t('onboarding.next')}
                    meaning={name}
                    onPress={advance}
                />
                {willAsk && (
                    <PillButton
                        testID="onboarding-skip"
                        rank="quiet"
                        label={t('onboarding.notNow')}
                        onPress={finish}
                    />
                )}
            </View>
        </View>
    );
};

const column = { ...centredColumn, maxWidth: 440, paddingHorizontal: space.xl };

const useSheet = themedSheet((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    sky: { flex: 1 },
    picture: { flex: 3, minHeight: 120, marginTop: -1 },
    words: { flexGrow: 0, flexShrink: 1 },
    // Every panel takes the same room, so the picture and the button hold still.
    column: { ...column, minHeight: 200, gap: space.l, paddingTop: space.xl },
    message: { gap: space.s },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.hairline },
    currentDot: { width: 24, backgroundColor: palette.text.accent },
    buttons: { ...column, minHeight: 108, gap: space.xs, paddingTop: space.s },
}));
