import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra;

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';
/** Empty if the build has no backend. Every request then fails as unreachable. */
export const API_URL: string = extra?.apiUrl ?? '';
export const TERMS_URL: string | undefined = extra?.termsUrl;
