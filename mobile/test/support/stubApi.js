import axios, { AxiosError } from 'axios';

/**
 * Answers the requests of every axios client that is created afterwards, with no socket. routes maps
 * 'POST /logs' to `{ status = 200, data, headers }` or to a function, possibly async, from the request
 * to that reply. Any other route fails as it would offline. The returned `routes` can be changed.
 */
export function stubApi(routes = {}) {
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const handler = routes[request.route];
    const reply = await (typeof handler === 'function' ? handler(request) : handler);
    if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { status: 200, headers: {}, config, ...reply };
    if (config.validateStatus(response.status)) return response;
    const message = `Request failed with status code ${response.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
  };

  return { requests, routes };
}
