import {AppError} from './AppError';

// React Native's URL class accepts any string, so the address is parsed here.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~%-]+)*)\/*$/i;
const MAX_PORT = 65_535;

/** Returns the address without a trailing slash. A missing scheme means https. */
export function parseServerUrl(text, {allowsCleartext}) {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match || Number(match[3]) > MAX_PORT) {
    throw new AppError('invalid_server_url', `Invalid server URL: "${text}"`);
  }
  const [, scheme = 'https', host, port, path] = match;
  if (scheme.toLowerCase() === 'http' && !allowsCleartext) {
    throw new AppError('https_required', `Server URL "${text}" is not https`);
  }
  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`;
  return origin.toLowerCase() + path;
}

/** Splits a parsed server URL into its origin and its path prefix, which may be empty. */
export function splitServerUrl(serverUrl) {
  const [, origin, pathPrefix] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl);
  return {origin, pathPrefix};
}
