import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { dismissDamageNotice } from '@src/state/climbActions';
import { useClimbStore } from '@src/state/useClimbStore';
import { usePreferences } from '@src/state/usePreferences';

/** The most urgent storage fault, on whichever screen is in front. */
export const StorageProblem = () => {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const isClimbUnsaved = useClimbStore((state) => state.isSaveFailing);
    const hasDamageNotice = useClimbStore((state) => state.hasDamageNotice);
    const isSettingUnsaved = usePreferences((state) => state.isSaveFailing);

    if (!isFocused) return null;
    if (isClimbUnsaved) return <ProblemBanner message={t('faults.climbUnsaved')} />;
    if (isSettingUnsaved) return <ProblemBanner message={t('faults.settingUnsaved')} />;
    if (!hasDamageNotice) return null;
    return <ProblemBanner message={t('faults.damage')} onDismiss={dismissDamageNotice} />;
};
