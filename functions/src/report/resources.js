/** What Cloud Functions gives one run. `npm run bench -- report` holds a large report against it. */
export const REPORT_RESOURCES = {
  memory: '4GiB',
  timeoutSeconds: 1800,
  concurrency: 1,
  maxInstances: 10,
};
