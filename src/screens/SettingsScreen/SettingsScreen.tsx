import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { TitledSection } from '@src/components/layout/TitledSection';
import { PillButton } from '@src/components/ui/PillButton';

import { AccountSection } from './components/AccountSection';
import { AlertsSection } from './components/AlertsSection';
import { BackupSection } from './components/BackupSection';
import { DisplaySection } from './components/DisplaySection';
import { PurchaseSection } from './components/PurchaseSection';
import { SoundSection } from './components/SoundSection';
import { TimerSection } from './components/TimerSection';

export const SettingsScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ScreenFrame title={t('settings.title')} onBack={() => navigation.goBack()}>
            <TimerSection />
            <AlertsSection />
            <SoundSection />
            <DisplaySection />
            <AccountSection />
            <PurchaseSection />
            <BackupSection />
            <TitledSection title={t('privacy.title')}>
                <PillButton
                    testID="open-privacy"
                    rank="secondary"
                    label={t('privacy.open')}
                    onPress={() => navigation.navigate('Privacy')}
                />
            </TitledSection>
        </ScreenFrame>
    );
};
