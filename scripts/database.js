const { once } = require('node:events');
const net = require('node:net');

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/sward_dev';
const DEFAULT_PORT = 5432;
const CONNECT_TIMEOUT_MS = 3000;

/** Returns the address of the database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Exits with a one-line message if PostgreSQL is unreachable, before any long build starts. */
async function requirePostgres() {
  const { hostname, port } = new URL(DATABASE_URL);
  // An address without a host names a Unix socket, which the server checks itself.
  if (hostname === '') {
    return;
  }
  const address = { host: hostname.replace(/[[\]]/g, ''), port: Number(port || DEFAULT_PORT) };
  const socket = net.connect(address);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    console.error(
      `PostgreSQL is unreachable at ${hostname}:${address.port}. Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
  socket.destroy();
}

module.exports = { DATABASE_URL, getDatabaseUrl, requirePostgres };
