import {ApiError} from './ApiError';

// React Native's URL class neither validates nor normalises.
const addressPattern =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/?$/i;
const sameComputer = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** A server's address in one spelling. Plain HTTP is for this computer only. */
export function serverAddress(typed: string): string {
  const [, scheme, host, port = '', path] =
    addressPattern.exec(typed.trim()) ?? [];
  if (!host) {
    throw new ApiError('bad_address');
  }
  const local = sameComputer.test(host);
  const protocol = scheme?.toLowerCase() ?? (local ? 'http' : 'https');
  if (protocol === 'http' && !local) {
    throw new ApiError('insecure_address');
  }
  return `${protocol}://${host.toLowerCase()}${port}${path}`;
}
