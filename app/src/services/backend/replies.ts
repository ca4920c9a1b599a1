import {problem, type Endpoint} from '@steelyard/ledger';
import type {AxiosResponse} from 'axios';
import {Buffer} from 'buffer';
import {ApiError} from './ApiError';
import type {Download} from './Backend';

const header = (response: AxiosResponse, name: string) =>
  String(response.headers[name] ?? '');

const isOfType = (response: AxiosResponse, mediaType: string) =>
  header(response, 'content-type').split(';')[0] === mediaType.split(';')[0];

/** The problem that our API answered with; anything else counts as no answer. */
export function failureOf(response: AxiosResponse | undefined): ApiError {
  if (!response || !isOfType(response, 'application/problem+json')) {
    return new ApiError('offline');
  }
  const {data} = problem.safeParse(
    response.config.responseType === 'arraybuffer'
      ? JSON.parse(Buffer.from(response.data).toString())
      : response.data,
  );
  return new ApiError(data?.code ?? 'offline', {
    problem: data,
    retryAfterS: Number(header(response, 'retry-after')) || undefined,
  });
}

function downloadOf(response: AxiosResponse, mediaType: string): Download {
  const disposition = header(response, 'content-disposition');
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const plain = /filename="?([^";]+)/i.exec(disposition)?.[1];
  return {
    bytes: new Uint8Array(response.data),
    mediaType,
    fileName: encoded ? decodeURIComponent(encoded) : (plain ?? null),
  };
}

/** A Wi-Fi login page answers 200 too, so a success must have the call's own shape. */
export function replyOf(
  {download, reply, status}: Endpoint,
  response: AxiosResponse,
): unknown {
  if (download) {
    if (isOfType(response, download.mediaType)) {
      return downloadOf(response, download.mediaType);
    }
  } else if (reply) {
    const checked = reply.safeParse(response.data);
    if (checked.success) {
      return checked.data;
    }
  } else if (response.status === status) {
    return undefined;
  }
  throw new ApiError('offline');
}
