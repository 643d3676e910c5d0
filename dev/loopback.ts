/** The stand-ins have no authentication, so every development server binds to this address. */
export const LOOPBACK = '127.0.0.1';
