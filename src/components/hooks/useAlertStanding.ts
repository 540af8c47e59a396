import { Platform } from 'react-native';

import { useAlertPermission } from '@src/state/useAlertPermission';

/** The permission, with a browser's block told apart: a page cannot open its own site settings. */
export const useAlertStanding = () => {
    const permission = useAlertPermission((state) => state.permission);
    return permission === 'blocked' && Platform.OS === 'web' ? 'blockedInBrowser' : permission;
};
