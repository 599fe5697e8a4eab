const DEFAULT_DATABASE_URL = 'postgres://localhost/sward_dev';

/** Returns the address of the database `name` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

module.exports = { getDatabaseUrl };
