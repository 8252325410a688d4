import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './apps/api/openapi.json',
  output: 'apps/mobile/src/api/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
});
