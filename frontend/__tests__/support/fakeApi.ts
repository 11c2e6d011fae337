import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  route: string;
  body: unknown;
}

export class ProblemResponse {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

/** By route, such as `GET /me`: a body, a `ProblemResponse`, or a function that returns either. */
export type FakeRoutes = Record<string, unknown>;

export function echoId({ body }: FakeRequest) {
  return { id: (body as { id: string }).id };
}

/**
 * Answers the requests of every API client that is created afterwards. Any other route fails as if
 * the phone were offline. Changing `routes` later changes the answers.
 */
export function installFakeApi(routes: FakeRoutes) {
  const requests: FakeRequest[] = [];
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    if (!(route in routes)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body });
    const handler = routes[route];
    const data = await (typeof handler === 'function'
      ? (handler as (request: FakeRequest) => unknown)({ route, body })
      : handler);
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof ProblemResponse)) return response;
    throw new AxiosError(data.code, undefined, config, null, { ...response, status: data.status });
  };
  const listBodies = (route: string) =>
    requests.filter((request) => request.route === route).map(({ body }) => body);
  return { routes, listBodies };
}
