const path = require('node:path');

const flowConfig = require('../../playwright.config');

const repositoryRoot = path.resolve(__dirname, '../..');
const width = Number(process.env.CAPTURE_WIDTH ?? 390);

module.exports = {
  ...flowConfig,
  testDir: '.',
  testMatch: '*.capture.js',
  use: {
    ...flowConfig.use,
    viewport: { width, height: width < 360 ? 640 : 844 },
    deviceScaleFactor: 2,
  },
  webServer: flowConfig.webServer.map((server) => ({
    ...server,
    cwd: path.join(repositoryRoot, server.cwd ?? ''),
  })),
};
