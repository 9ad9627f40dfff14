// The servers that the sync benchmark compares. An account of either has `push(records)`, and
// `pull()`, which reads every page after its cursor and returns the number of records.
import { randomUUID } from 'node:crypto';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { PULL_PAGE_SIZE } from '@tallybag/common';

const agent = new Agent({ keepAlive: true });

async function sendJson(method, url, { token, body } = {}) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  const headers = { 'content-type': 'application/json', ...authorization };
  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers, agent }, resolve).on('error', reject).end(JSON.stringify(body));
  });
  const responseText = await text(response);
  if (response.statusCode >= 300) {
    throw new Error(`${method} responded with status ${response.statusCode}: ${responseText}`);
  }
  return JSON.parse(responseText);
}

export function createTallybagTarget({ backend, url }) {
  async function createAccount() {
    const { token } = await backend.signInPro();
    let cursor = '';

    async function push(records) {
      const { rejected } = await sendJson('POST', `${url}/sync/push`, { token, body: { records } });
      if (rejected.length > 0) {
        throw new Error(`A record was rejected with ${rejected[0].code}`);
      }
    }

    async function pull({ isFirst = false } = {}) {
      cursor = isFirst ? '' : cursor;
      let recordCount = 0;
      let page;
      do {
        page = await sendJson('GET', `${url}/sync/pull?since=${cursor}`, { token });
        cursor = page.cursor;
        recordCount += page.records.length;
      } while (page.hasMore);
      return recordCount;
    }

    return { push, pull };
  }

  return { name: 'Tallybag', createAccount, close: async () => {} };
}

/** One single-shard database for each account, read in pages of the same size. */
export function createCouchDbTarget(serverUrl) {
  const databaseUrls = [];

  async function createAccount() {
    const url = `${serverUrl}/tallybag_benchmark_${randomUUID()}`;
    await sendJson('PUT', `${url}?q=1`);
    databaseUrls.push(url);
    const revisions = new Map();
    let cursor = '0';

    async function push(records) {
      const docs = records.map(({ id, ...fields }) => ({
        _id: id,
        _rev: revisions.get(id),
        ...fields,
      }));
      const results = await sendJson('POST', `${url}/_bulk_docs`, { body: { docs } });
      for (const { id, rev, error } of results) {
        if (error) {
          throw new Error(`A document was rejected with ${error}`);
        }
        revisions.set(id, rev);
      }
    }

    async function pull({ isFirst = false } = {}) {
      cursor = isFirst ? '0' : cursor;
      let recordCount = 0;
      let page;
      do {
        const query = `include_docs=true&limit=${PULL_PAGE_SIZE}&since=${cursor}`;
        page = await sendJson('GET', `${url}/_changes?${query}`);
        cursor = page.last_seq;
        recordCount += page.results.length;
      } while (page.pending > 0);
      return recordCount;
    }

    return { push, pull };
  }

  const close = () => Promise.all(databaseUrls.map((url) => sendJson('DELETE', url)));
  return { name: 'CouchDB', createAccount, close };
}
