/** Deep links on the phone, and the address bar on a computer. */
export const LINKING = {
  prefixes: ['tallybag://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Lists: '', Restock: 'restock', Spending: 'spending', Settings: 'settings' },
      },
      ListDetail: 'list/:listId',
      DeleteAccount: 'delete-account',
      JoinList: 'join/:code?',
    },
  },
};
