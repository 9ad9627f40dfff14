export function createSharingApi(sendRequest) {
  return {
    createInvitation: (listId) =>
      sendRequest({ method: 'POST', url: `/lists/${listId}/invitations`, data: {} }),
    revokeInvitations: (listId) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}/invitations` }),
    acceptInvitation: (code) =>
      sendRequest({ method: 'POST', url: '/invitations/accept', data: { code } }),
    listMembers: (listId) => sendRequest({ method: 'GET', url: `/lists/${listId}/members` }),
    listOwnSharedLists: (options) =>
      sendRequest({ method: 'GET', url: '/lists/shared', ...options }),
    deleteList: (listId, options) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}`, ...options }),
    listDepartures: () => sendRequest({ method: 'GET', url: '/lists/departures' }),
    dismissDepartures: (listId) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}/departures` }),
    removeMember: (listId, accountId) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}/members/${accountId}` }),
  };
}
