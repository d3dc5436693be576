import { Router } from 'express';

import { HttpError } from '../errors.js';

export function createHealthRouter({ repositories }) {
  const router = Router();

  router.get('/health', (request, response) => {
    response.status(204).end();
  });

  router.get('/ready', async (request, response) => {
    try {
      await repositories.maintenance.checkConnection();
    } catch (cause) {
      throw new HttpError(503, 'databaseUnavailable', 'The database query failed', { cause });
    }
    response.status(204).end();
  });

  return router;
}
