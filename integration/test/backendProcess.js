// The entry point of the process that startBackendProcess forks: the backend without AI engines.
import { createApp } from '../../backend/src/app.js';
import { parseConfig } from '../../backend/src/config.js';
import { createPool } from '../../backend/src/database/pool.js';
import { createMailer } from '../../backend/src/mail/createMailer.js';
import { createFixedAiEngine } from '../../dev/server/createFixedAiEngine.js';

const config = parseConfig(process.env);
const pool = createPool(config.databaseUrl);
const aiEngine = createFixedAiEngine();
const app = createApp({ pool, mailer: createMailer(config), aiEngine, config });

process.on('disconnect', () => process.exit());
process.send(await app.listen({ host: '127.0.0.1', port: config.port }));
