/** Where the Cloud Functions are deployed, and so where the app calls them. This is Seoul. */
export const CLOUD_REGION = 'asia-northeast3';

export const DEFAULT_EPOCHS = 3;
export const MAX_EPOCHS = 600;
