import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Portrait } from '@src/components/climber/Portrait';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { FREE_GEAR_LIMIT_M, GEAR, gearStanding, gearWorn, isPaid } from '@src/core/catalogue/gear';
import { formatHeight } from '@src/core/guide/heightText';
import { useEntitlement } from '@src/hooks/useApp';
import { useAltitude } from '@src/hooks/useTimer';

import { GearRow } from './components/GearRow';

export const GearScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const altitudeM = useAltitude();
    const isPremium = useEntitlement((state) => state.isPremium);
    const worn = gearWorn(altitudeM, isPremium);

    return (
        <ScreenFrame title={t('gear.title')} onBack={() => navigation.goBack()}>
            <Portrait meters={altitudeM} outfits={[worn]} label={t('gear.portrait')} />
            <ThemedText ink="muted">
                {t('gear.progress', { unlocked: worn.length, total: GEAR.length })}
            </ThemedText>
            {/* A keyboard can scroll only what it can focus. */}
            <Card tabIndex={0}>
                {GEAR.map((gear) => (
                    <GearRow
                        key={gear.id}
                        gear={gear}
                        standing={gearStanding(gear, altitudeM, isPremium)}
                        needsPurchase={isPaid(gear) && !isPremium}
                    />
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
