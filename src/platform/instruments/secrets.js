/** Passwords by name, under a key that never leaves the Android keystore. */
export const createSecrets = (keychain) => ({
  get: async (service) => (await keychain.getGenericPassword({service})).password ?? null,
  set: async (service, secret) => {
    // With no prompt for a fingerprint, so that corrections can resume by themselves.
    const storage = keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;
    const saved = await keychain.setGenericPassword(service, secret, {service, storage});
    if (!saved) throw new Error('The keystore did not take the password');
  },
  remove: (service) => keychain.resetGenericPassword({service}),
});
