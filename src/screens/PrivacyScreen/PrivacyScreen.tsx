import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { TitledSection } from '@src/components/layout/TitledSection';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

const TOPICS = ['device', 'server', 'others', 'crashes', 'deleting'] as const;

const publisherUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
const hasCrashReports = Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN);

export const PrivacyScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ScreenFrame title={t('privacy.title')} onBack={() => navigation.goBack()}>
            {/* A keyboard can scroll only what it can focus. */}
            <View tabIndex={0} style={styles.topics}>
                {TOPICS.map((topic) => (
                    <TitledSection key={topic} title={t(`privacy.${topic}.title`)}>
                        <ThemedText testID={`privacy-${topic}`}>
                            {topic === 'crashes' && !hasCrashReports
                                ? t('privacy.crashes.off')
                                : t(`privacy.${topic}.text`)}
                        </ThemedText>
                    </TitledSection>
                ))}
            </View>
            {publisherUrl ? (
                <PillButton
                    rank="secondary"
                    label={t('privacy.publisher')}
                    onPress={() => void Linking.openURL(publisherUrl)}
                />
            ) : null}
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({ topics: { gap: space.xl } });
