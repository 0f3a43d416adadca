export const createAdminService = ({cloud, account, uid}) => ({
  listAccounts: async () => {
    const pages = [];
    let pageToken = null;
    do {
      const page = await cloud.call('listAccounts', {pageToken});
      pages.push(page.accounts);
      pageToken = page.pageToken;
    } while (pageToken);
    return pages.flat();
  },

  setCertified: async (userId, certified) => {
    await cloud.call('setCertified', {userId, certified});
    if (userId === uid) await account.refresh();
  },
});
