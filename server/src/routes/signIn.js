import { Router } from 'express';
import ipaddr from 'ipaddr.js';

import { readSmallBody } from '../middleware/bodyParsers.js';
import { codeRequestBodySchema, parseRequest, verificationBodySchema } from '../requestSchemas.js';

const IPV6_PREFIX_PART_COUNT = 4;

// An IPv6 client controls a whole /64 network, so the network counts as one client.
function getClientId({ ip }) {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

export function createSignInRouter({ signInService }) {
  const router = Router();

  router.post('/request-code', readSmallBody, async (request, response) => {
    const { email } = parseRequest(codeRequestBodySchema, request.body);
    await signInService.requestCode({ email, clientId: getClientId(request) });
    response.status(204).end();
  });

  router.post('/verify', readSmallBody, async (request, response) => {
    const { email, code } = parseRequest(verificationBodySchema, request.body);
    response.json(await signInService.verifyCode({ email, code, clientId: getClientId(request) }));
  });

  return router;
}
