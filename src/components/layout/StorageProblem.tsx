import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { useApp, useLogbook, useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';

/** The most urgent storage fault, on whichever screen is in front. */
export const StorageProblem = () => {
    const { t } = useTranslation();
    const { logbook } = useApp();
    const isFocused = useIsFocused();
    const isClimbUnsaved = useTimer((state) => state.isSaveFailing);
    const hasDamageNotice = useLogbook((state) => state.hasDamageNotice);
    const isSettingUnsaved = useSettings((state) => state.isSaveFailing);

    if (!isFocused) return null;
    if (isClimbUnsaved) return <ProblemBanner message={t('faults.climbUnsaved')} />;
    if (isSettingUnsaved) return <ProblemBanner message={t('faults.settingUnsaved')} />;
    if (!hasDamageNotice) return null;
    // If this is not saved, the notice only comes back at the next launch.
    const dismiss = () => void logbook.dismissDamageNotice().catch(() => undefined);
    return <ProblemBanner message={t('faults.damage')} onDismiss={dismiss} />;
};
