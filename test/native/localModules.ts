import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './expoCli';

export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

export function listModuleNames(): string[] {
  return readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

function readSources(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'));
}

export function readKotlinSources(moduleName: string): string[] {
  return readSources(path.join(MODULES_DIRECTORY, moduleName, 'android/src'), '.kt');
}

export function readSwiftSources(moduleName: string): string[] {
  return readSources(path.join(MODULES_DIRECTORY, moduleName, 'ios'), '.swift');
}

export function readTypeScriptSource(moduleName: string): string {
  return readFileSync(path.join(MODULES_DIRECTORY, moduleName, 'index.ts'), 'utf8');
}
