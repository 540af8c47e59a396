import { resolve } from 'node:path';

// Holds for the source and for a bundle that sits one folder below the package's root.
const PACKAGE_ROOT = resolve(__dirname, '..');

export const MIGRATIONS_DIR = resolve(PACKAGE_ROOT, 'server/migrations');
export const DEFAULT_WEB_DIR = resolve(PACKAGE_ROOT, 'dist');
