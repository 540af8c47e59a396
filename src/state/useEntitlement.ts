import { create } from 'zustand';

interface EntitlementView {
    /** No ad shows before this, so a buyer never sees one flash by. */
    isLoaded: boolean;
    isPremium: boolean;
    /** The server found the last receipt invalid. */
    isRefused: boolean;
    isSaveFailing: boolean;
}

export const useEntitlement = create<EntitlementView>(() => ({
    isLoaded: false,
    isPremium: false,
    isRefused: false,
    isSaveFailing: false,
}));
