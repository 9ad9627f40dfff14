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
      // A reload loses the result that Undo needs, so it opens the shop's details instead.
      Trip: { path: 'shop/:tripId', parse: { isJustFinished: () => false } },
      DeleteAccount: 'delete-account',
      JoinList: 'join/:code?',
    },
  },
};
