import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { apiClient, setApiUrl } from '@/services/client';

interface FakeRequest {
  /** The method and path, for example "GET /me". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

type Handler = (request: FakeRequest) => unknown;

/** The response body, or a function that returns it, by route. "*" matches one path segment. */
export type FakeRoutes = Record<string, Handler | object | null>;

class FakeFailure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

export function createErrorResponse(status: number, code: string, extraFields: object = {}) {
  const data = { code, message: code, ...extraFields };
  return new FakeFailure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

export const NETWORK_FAILURE = new FakeFailure(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FakeFailure(AxiosError.ETIMEDOUT);
/** A handler whose response never arrives. */
export const neverRespond = () => new Promise(() => {});

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

function matchesRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

/** Replaces the transport of `apiClient`, so services and interceptors run as in production. */
export function installFakeApi(initialRoutes: FakeRoutes = {}) {
  const routes = Object.entries(initialRoutes).reverse();
  const requests: FakeRequest[] = [];

  async function resolveRequest(request: FakeRequest) {
    const match = routes.find(([pattern]) => matchesRoute(pattern, request.route));
    if (!match) {
      return createErrorResponse(404, 'not_found');
    }
    const [, response] = match;
    return typeof response === 'function' ? response(request) : response;
  }

  setApiUrl('https://countersign.test');
  apiClient.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    requests.push(request);

    const result = await resolveRequest(request);
    const response = { status: 200, statusText: '', headers: {}, data: result, config };
    if (result instanceof FakeFailure) {
      const errorResponse = result.response && { ...response, ...result.response };
      throw new AxiosError(request.route, result.axiosCode, config, null, errorResponse);
    }
    return response;
  };

  return {
    requests,
    /** Overrides the response of `pattern` for later requests. */
    setRoute(pattern: string, response: FakeRoutes[string]) {
      routes.unshift([pattern, response]);
    },
    getRequests: (pattern: string) => requests.filter(({ route }) => matchesRoute(pattern, route)),
  };
}
