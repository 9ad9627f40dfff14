import { checkHealth } from '../services/healthService.js';

export async function addHealthRoutes(app, { pool }) {
  // Load balancers poll this route, so only its failures are logged.
  app.get('/health', { logLevel: 'warn' }, () => checkHealth(pool));
}
