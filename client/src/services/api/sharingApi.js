export function createSharingApi(sendRequest) {
  return {
    createInvitation: (listId) =>
      sendRequest({ method: 'POST', url: `/lists/${listId}/invitations`, data: {} }),
    revokeInvitations: (listId) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}/invitations` }),
    acceptInvitation: (code) =>
      sendRequest({ method: 'POST', url: '/invitations/accept', data: { code } }),
    listMembers: (listId) => sendRequest({ method: 'GET', url: `/lists/${listId}/members` }),
    removeMember: (listId, accountId) =>
      sendRequest({ method: 'DELETE', url: `/lists/${listId}/members/${accountId}` }),
  };
}
