import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { type PhonePlatform, runExpoCli } from './expoCli';

export interface HermesBundle {
  bytes: Buffer;
  /** The bundled files, relative to the project directory. */
  sourcePaths: string[];
}

/** The hermes-compiler package has no Linux executable for Arm. There, a bundle is minified JavaScript. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.unknown()) });
const platformMetadataSchema = z.object({ bundle: z.string() });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Builds the production bundle of index.ts for `platform`. */
export async function exportHermesBundle(platform: PhonePlatform): Promise<HermesBundle> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'baby-monitor-export-'));
  try {
    const args = ['export', '--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
    await runExpoCli('cli', HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode']);

    const { fileMetadata } = metadataSchema.parse(
      await readJson(path.join(outputDirectory, 'metadata.json')),
    );
    const bundlePath = path.join(
      outputDirectory,
      platformMetadataSchema.parse(fileMetadata[platform]).bundle,
    );
    const { sources } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));
    return {
      bytes: await readFile(bundlePath),
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
