/** Where the API listens, and where a phone in development looks for it, unless PORT is set. */
export const DEFAULT_API_PORT = 4000;
