import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { useApp, useEntitlement } from '@src/hooks/useApp';

import type { StoreOutcome } from '../hooks/useStoreRequest';

/** The one thing most worth saying about the purchase right now. */
export const OutcomeNotice = ({ outcome }: { outcome: StoreOutcome | null }) => {
    const { t } = useTranslation();
    const { hasStore } = useApp().purchases;
    const { isRefused, isSaveFailing } = useEntitlement((view) => view);

    if (!hasStore) return <Notice glyph="information-circle" message={t('purchase.unavailable')} />;
    if (outcome && 'detail' in outcome) {
        return (
            <ProblemBanner message={t(`purchase.${outcome.kind}`, { detail: outcome.detail })} />
        );
    }
    if (outcome?.kind === 'nothingToRestore') {
        return <Notice glyph="information-circle" message={t('purchase.nothingToRestore')} />;
    }
    if (isRefused) return <ProblemBanner message={t('purchase.refused')} />;
    if (isSaveFailing) return <ProblemBanner message={t('purchase.saveFailed')} />;
    return (
        outcome && (
            <Notice
                testID="purchase-done"
                tone="success"
                glyph="checkmark-circle"
                message={t(`purchase.${outcome.kind}`)}
            />
        )
    );
};
