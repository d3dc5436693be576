import { Router } from 'express';

export function createAccountRouter({ accountService, authTokenService }) {
  const router = Router();

  router.post('/auth/sign-out', async (request, response) => {
    await authTokenService.revokeToken(request.authToken);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await accountService.deleteAccount(request.accountId);
    response.status(204).end();
  });

  return router;
}
