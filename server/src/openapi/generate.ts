import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './document.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

await writeFile(OUTPUT_FILE, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
