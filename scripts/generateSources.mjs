// Writes the app's API schemas from the server's OpenAPI file, and its copy of the species data.
import { createClient } from '@hey-api/openapi-ts';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

async function writeFormattedFile(filePath, source) {
  const options = await resolveConfig(filePath);
  await writeFile(filePath, await format(source, { ...options, filepath: filePath }));
}

async function generateApiSchemas() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sward-api-'));
  await createClient({
    input: './server/openapi.json',
    output: { path: outputDirectory, tsConfigPath: null },
    plugins: [{ name: 'zod', dates: { offset: true }, requests: false, responses: false }],
    logs: { level: 'silent', file: false },
  });
  // The zod plugin's output contains no TypeScript syntax.
  const source = await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  await writeFormattedFile('services/api/generated/schemas.js', source);
  await rm(outputDirectory, { recursive: true });
}

async function copySpeciesData(fileName) {
  const source = await readFile(`server/data/${fileName}`, 'utf8');
  await writeFormattedFile(`domain/generated/${fileName}`, source);
}

await copySpeciesData('grasses.json');
await copySpeciesData('weeds.json');
await generateApiSchemas();
