import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const PREVIEW_ENTRY_PATH = path.join(PROJECT_ROOT, 'dev/preview.tsx');

export const UNESCO_FIXTURE_PATH = path.join(
  PROJECT_ROOT,
  'dev/fixtures/unescoSites.json',
);
