/** Points firebase-admin, in this process and its children, at the emulators and nowhere else. */
export const pointAtEmulators = (address) => {
  const {projectId, host, ports} = address;
  Object.assign(process.env, {
    TRIBRACH_EMULATORS: JSON.stringify(address),
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
};

/** `{projectId, host, ports}` of the emulators that this run was pointed at. */
export const emulatorAddress = () => {
  if (!process.env.TRIBRACH_EMULATORS) throw new Error('Run this suite through `npm test`.');
  return JSON.parse(process.env.TRIBRACH_EMULATORS);
};
