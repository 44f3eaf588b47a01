/** Writes the OpenAPI file and the TypeScript API types. With --check, fails when either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';

import { findPython, PYTHON_ENVIRONMENT, REPOSITORY_ROOT } from './python';

async function generateApi(isCheckOnly: boolean): Promise<void> {
  const document = execFileSync(findPython(), ['-m', 'vendseal.openapi'], {
    env: PYTHON_ENVIRONMENT,
    encoding: 'utf8',
  });
  const types = astToString(await openapiTS(document, { defaultNonNullable: false }));
  const outputs = {
    'server/openapi.json': document,
    'src/api/schema.gen.ts': `// Generated from server/openapi.json by \`npm run generate:api\`.\n${types}`,
  };

  for (const [fileName, content] of Object.entries(outputs)) {
    const filePath = path.join(REPOSITORY_ROOT, fileName);
    if (!isCheckOnly) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${fileName} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void generateApi(process.argv.includes('--check'));
