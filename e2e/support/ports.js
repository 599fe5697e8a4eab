// Not the ports of `npm run dev`, so that both can run at once.
module.exports = {
  API_PORT: Number(process.env.E2E_API_PORT ?? 8180),
  WEB_PORT: Number(process.env.E2E_WEB_PORT ?? 8181),
};
