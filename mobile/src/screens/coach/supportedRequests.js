/** An example of each request that the coach supports. */
export const SUPPORTED_REQUESTS = [
  'Make today easier',
  'Make today harder',
  'Move today to tomorrow',
  'Skip today',
  'Shorten my long session',
  'I only have 20 minutes today',
  'Switch Saturday and Sunday',
];

export const SUPPORTED_REQUESTS_TEXT = SUPPORTED_REQUESTS.map((text) => `•  ${text}`).join('\n');
