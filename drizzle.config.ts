import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: 'apps/mobile/src/storage/schema.ts',
  out: 'apps/mobile/src/storage/migrations',
});
