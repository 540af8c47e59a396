import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import { useAccount, useSync } from '@src/hooks/useApp';

/** Beside Export: says so if a backup made now would lack climbs that the account holds. */
export const SyncGapNotice = () => {
    const { t } = useTranslation();
    const hasAccount = useAccount(({ status }) => status === 'signedIn' || status === 'refused');
    const hasMore = useSync((view) => view.accountHasMore);
    if (!hasAccount || hasMore === 'no') return null;
    return (
        <Notice
            testID="sync-gap"
            glyph="cloud-download-outline"
            message={t(`sync.gaps.backup.${hasMore}`)}
        />
    );
};
