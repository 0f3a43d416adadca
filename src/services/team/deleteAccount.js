/** Deletes the account on the server, and only then what it keeps on this device. */
export const deleteAccount = async (services, password) => {
  const {account, casters, cloud, platform, storage, uid} = services;
  // The server accepts only a sign-in of the last few minutes.
  await account.signIn({email: account.state.getState().user.email, password});
  await cloud.call('deleteAccount');
  try {
    for (const {id} of casters.list()) await casters.remove(id);
  } finally {
    // Signing out stops the services that would write to the storage again.
    await account.signOut();
    await Promise.all([storage.clear(), platform.files.remove(uid)]);
  }
};
