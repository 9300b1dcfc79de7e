import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'lib/api/generated', entryFile: false },
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
});
