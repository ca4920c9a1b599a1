import {endpoints, type Endpoint} from '@steelyard/ledger';
import axios, {type AxiosError} from 'axios';
import type {Credential} from '../device/Device';
import {serverAddress} from './address';
import {toApiError} from './ApiError';
import type {AnyArgs, Backend, CallName, CallOptions} from './Backend';
import {failureOf, replyOf} from './replies';

/** What the backend asks of the session, and tells it. */
export interface BackendHost {
  serverUrl(): string;
  stallId(): string | null;
  credential(): Credential | null;
  onReach(online: boolean): void;
  onUnauthenticated(): void;
}

const callTimeoutMs = 15_000;
const fileTimeoutMs = 300_000;

const apiRoot = (serverUrl: string) => `${serverAddress(serverUrl)}/api/v1`;

const fillPath = (path: string, params: NonNullable<AnyArgs['params']>) =>
  path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));

export function httpBackend(host: BackendHost): Backend {
  const http = axios.create();

  function bearerFor(baseURL: string | undefined) {
    const credential = host.credential();
    return credential && baseURL === apiRoot(credential.serverUrl)
      ? `Bearer ${credential.token}`
      : undefined;
  }

  // Synchronous, so that a call can't pick up the token of whoever signs in next.
  http.interceptors.request.use(
    config => {
      config.headers.Authorization = bearerFor(config.baseURL);
      return config;
    },
    null,
    {synchronous: true},
  );

  http.interceptors.response.use(null, ({response, config}: AxiosError) => {
    const error = failureOf(response);
    const sent = config?.headers.Authorization;
    if (
      error.code === 'unauthenticated' &&
      sent &&
      sent === bearerFor(config.baseURL)
    ) {
      host.onUnauthenticated();
    }
    throw error;
  });

  async function call(
    endpoint: Endpoint,
    {params, query, body}: AnyArgs,
    {signal, timeoutMs, serverUrl = host.serverUrl()}: CallOptions = {},
  ) {
    const {method, path, upload, download} = endpoint;
    try {
      const response = await http.request({
        method,
        baseURL: apiRoot(serverUrl),
        url: fillPath(path, {stallId: host.stallId(), ...params}),
        params: query,
        data: upload ? new Uint8Array(body as Uint8Array).buffer : body,
        headers: upload && {'Content-Type': 'application/octet-stream'},
        responseType: download && 'arraybuffer',
        timeout:
          timeoutMs ?? (upload || download ? fileTimeoutMs : callTimeoutMs),
        signal,
      });
      const reply = replyOf(endpoint, response);
      host.onReach(true);
      return reply;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!signal?.aborted) {
        host.onReach(error.problem !== null);
      }
      throw error;
    }
  }

  return Object.fromEntries(
    Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
      name,
      (args: AnyArgs, options?: CallOptions) => call(endpoint, args, options),
    ]),
  ) as Record<CallName, unknown> as Backend;
}
