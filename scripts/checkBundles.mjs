// Exports the release bundles for both phones, and checks their size and content.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 3_500_000;
const TOOLING_PATH = /^\/?(dev|test|e2e|bench)\//;

const readJson = (filePath) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8'));
const getByteCount = (filePath) => statSync(`${OUTPUT_DIRECTORY}/${filePath}`).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function checkPlatform(platform, { bundle, assets }) {
  const bundleBytes = getByteCount(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  const toolingSources = readJson(`${bundle}.map`).sources.filter((source) =>
    TOOLING_PATH.test(source),
  );
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`,
  );

  return [
    bundleBytes > MAX_BUNDLE_BYTES && `bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    assetBytes > MAX_ASSET_BYTES && `assets exceed ${formatMegabytes(MAX_ASSET_BYTES)}`,
    ...toolingSources.map((source) => `bundle contains ${source}`),
  ]
    .filter(Boolean)
    .map((problem) => `${platform}: ${problem}`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { API_BASE_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

const problems = Object.entries(readJson('metadata.json').fileMetadata).flatMap(
  ([platform, files]) => checkPlatform(platform, files),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
