import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import type { ApiPaths, Schema } from './schemas';

const REQUEST_TIMEOUT_MS = 10_000;

type Method = 'get' | 'post' | 'put' | 'delete';

export type PathWith<M extends Method> = {
  [P in keyof ApiPaths]: ApiPaths[P][M] extends { responses: unknown } ? P : never;
}[keyof ApiPaths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : never;

export type RequestBody<M extends Method, P extends keyof ApiPaths> = ApiPaths[P][M] extends {
  requestBody: infer Body;
}
  ? [JsonOf<Body>] extends [never]
    ? FormData | Blob
    : JsonOf<Body>
  : never;

export type ResponseBody<M extends Method, P extends keyof ApiPaths> = ApiPaths[P][M] extends {
  responses: { 200: infer Response } | { 201: infer Response };
}
  ? JsonOf<Response>
  : void;

type Parameters<M extends Method, P extends keyof ApiPaths> = ApiPaths[P][M] extends {
  parameters: infer All;
}
  ? Omit<All, 'header' | 'cookie'>
  : never;

type RequestOptions<M extends Method, P extends keyof ApiPaths> = Parameters<M, P> &
  ([RequestBody<M, P>] extends [never] ? unknown : { body: RequestBody<M, P> }) & {
    config?: AxiosRequestConfig;
  };

type Send<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: object extends RequestOptions<M, P> ? [RequestOptions<M, P>?] : [RequestOptions<M, P>]
) => Promise<ResponseBody<M, P>>;

/** Calls the operations of the OpenAPI contract. Every failure is an `ApiError`. */
export type ApiClient = { [M in Method]: Send<M> };

export class ApiError extends Error {
  /** `status` is 0, and `code` is `network`, when no usable response arrived. */
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly field?: string,
  ) {
    super(detail);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }

  get endsSession(): boolean {
    return isSessionEndCode(this.code);
  }
}

export function isSessionEndCode(code: string): boolean {
  return [
    'unauthenticated',
    'account_suspended',
    'account_withdrawn',
    'account_completed',
  ].includes(code);
}

interface ClientOptions {
  baseUrl: string;
  getHeaders?: () => Record<string, string>;
  onSessionEnd?: (error: ApiError) => void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  config?: AxiosRequestConfig;
}

export function createApiClient({ baseUrl, getHeaders, onSessionEnd }: ClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A Wi-Fi login page answers 200 with HTML. Strict parsing makes that a network failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    paramsSerializer: { indexes: null },
  });

  const bindMethod =
    (method: Method) =>
    async (template: string, { path, query, body, config }: UntypedOptions = {}) => {
      const url = template.replace(/{(\w+)}/g, (_, name: string) =>
        encodeURIComponent(path?.[name] ?? ''),
      );
      try {
        const response = await http.request<unknown>({
          ...config,
          method,
          url,
          params: query,
          data: body,
          headers: { ...getHeaders?.(), ...config?.headers },
        });
        return response.data;
      } catch (cause) {
        const error = toApiError(cause as AxiosError<Partial<Schema<'Problem'>> | null>);
        if (error.endsSession) onSessionEnd?.(error);
        throw error;
      }
    };

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    delete: bindMethod('delete'),
  } as ApiClient;
}

/** A response with no problem details came from a proxy, so it says nothing about the request. */
function toApiError({ response, message }: AxiosError<Partial<Schema<'Problem'>> | null>) {
  const problem = response?.data;
  if (response && typeof problem?.code === 'string') {
    return new ApiError(response.status, problem.code, problem.detail ?? message, problem.field);
  }
  if (response && response.status >= 500) {
    return new ApiError(response.status, 'internal_error', message);
  }
  return new ApiError(0, 'network', message);
}
