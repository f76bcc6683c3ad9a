import type { AdProvider } from '../engine/device';

/** The local provider. It shows nothing, and consent is denied until the user says otherwise. */
export const ads: AdProvider = {
  isLive: false,
  getConsent: async (choice) => (choice === 'granted' ? choice : 'denied'),
  setConsent: async (choice) => choice,
  usesConsentForm: async () => false,
  showBanner: () => null,
};
