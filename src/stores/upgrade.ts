import { create } from 'zustand';

export const useUpgradeOffer = create<{ open: boolean }>(() => ({ open: false }));

export const offerUpgrade = (): void => useUpgradeOffer.setState({ open: true });
export const closeUpgrade = (): void => useUpgradeOffer.setState({ open: false });
