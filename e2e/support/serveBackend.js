// The child process of `startBackendProcess`.
import { startDevServer } from '../../dev/server/startDevServer.js';

const [databaseUrl, webDirectory] = process.argv.slice(2);
const server = await startDevServer({ databaseUrl, webDirectory });
process.send(server.url);
process.once('disconnect', () => server.close());
