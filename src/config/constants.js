/** Where the Cloud Functions are deployed, and so where the app calls them. This is Seoul. */
export const CLOUD_REGION = 'asia-northeast3';
