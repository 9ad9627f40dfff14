/** The body of a push response that acknowledges every record, unless `fields` has `rejected`. */
export function createPushResponse(fields) {
  return { epoch: 'epoch', serverTime: Date.now(), rejected: [], ...fields };
}

/** The body of a Pro account's pull response that has no records. */
export function createPullResponse(fields) {
  return {
    epoch: 'epoch',
    serverTime: Date.now(),
    records: [],
    cursor: 'epoch.0',
    hasMore: false,
    sharedLists: [],
    removalReasons: {},
    isPro: true,
    ...fields,
  };
}

/** The backend's sync routes, as `routes` for `renderApp`. */
export function createSyncRoutes() {
  return {
    'POST /sync/push': () => ({ data: createPushResponse() }),
    'GET /sync/pull': () => ({ data: createPullResponse() }),
  };
}
