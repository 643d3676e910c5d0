// Loaded with `--import` before a production entry point, which then runs unchanged.

const { STAND_IN_URL } = process.env;
const nativeFetch = globalThis.fetch;

// `https://host/path` becomes `STAND_IN_URL/host/path`, so no request leaves this machine.
globalThis.fetch = (input, init) => {
  const { hostname, pathname, search } = new URL(new Request(input).url);
  return nativeFetch(`${STAND_IN_URL}/${hostname}${pathname}${search}`, init);
};

// Leaves no orphan if the test runner is killed.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
