/** Keeps tokens and training data out of proxy caches and the phone's HTTP cache. */
export function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
