import Constants from 'expo-constants';

/** Stored data that another version wrote may have another shape, so it is discarded. */
export const appVersion: string = Constants.expoConfig?.version ?? 'unversioned';
