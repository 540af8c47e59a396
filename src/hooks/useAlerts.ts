import { Linking, Platform } from 'react-native';

import { useAlertPermission, useApp } from './useApp';

export const useAlerts = () => {
    const { alertPermission } = useApp();
    const permission = useAlertPermission((view) => view.permission);
    // A page cannot open its own site settings.
    const standing =
        permission === 'blocked' && Platform.OS === 'web' ? 'blockedInBrowser' : permission;
    return {
        standing,
        /** The system's prompt, or its settings where it no longer prompts. */
        ask: () =>
            void (standing === 'blocked' ? Linking.openSettings() : alertPermission.request()),
    } as const;
};
