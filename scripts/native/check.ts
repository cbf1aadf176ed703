import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Check {
  description: string;
  passed: boolean;
}

export function createCheck(description: string, passed: boolean): Check {
  return { description, passed };
}

/** Returns '' for a missing file, so that the checks on its contents fail by name. */
export function readGeneratedFile(directory: string, relativePath: string): string {
  const filePath = path.join(directory, relativePath);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}
