import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { FREE_GEAR_LIMIT_M, GEAR, gearStanding } from '@src/core/catalogue/gear';
import { formatHeight } from '@src/core/guide/heightText';
import { useEntitlement } from '@src/hooks/useApp';
import { useAltitude } from '@src/hooks/useTimer';

import { GearRow } from './components/GearRow';

export const GearScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const altitudeM = useAltitude();
    const isPremium = useEntitlement((state) => state.isPremium);
    const rows = GEAR.map((gear) => ({ gear, standing: gearStanding(gear, altitudeM, isPremium) }));
    const unlocked = rows.filter(({ standing }) => standing === 'unlocked').length;

    return (
        <ScreenFrame title={t('gear.title')} onBack={() => navigation.goBack()}>
            <ThemedText ink="muted">
                {t('gear.progress', { unlocked, total: GEAR.length })}
            </ThemedText>
            {/* A keyboard can scroll only what it can focus. */}
            <Card tabIndex={0}>
                {rows.map((row) => (
                    <GearRow key={row.gear.id} {...row} />
                ))}
            </Card>
            {!isPremium && (
                <ThemedText kind="note" ink="muted">
                    {t('gear.freeLimit', { height: formatHeight(FREE_GEAR_LIMIT_M) })}
                </ThemedText>
            )}
        </ScreenFrame>
    );
};
