import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';
import type { z } from 'zod';

const DATA_FOLDER = fileURLToPath(new URL('../../data', import.meta.url));

function yamlFilesIn(folder: string): string[] {
  return readdirSync(join(DATA_FOLDER, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => join(folder, file))
    .sort();
}

export function readDataFile<Content>(file: string, contract: z.ZodType<Content>): Content {
  try {
    return contract.parse(parse(readFileSync(join(DATA_FOLDER, file), 'utf8')));
  } catch (cause) {
    throw new Error(`The bundled file ${file} is not valid`, { cause });
  }
}

/** Each file's content, by its name without the extension. */
export function readDataFolder<Content>(folder: string, contract: z.ZodType<Content>): Map<string, Content> {
  return new Map(yamlFilesIn(folder).map((file) => [basename(file, '.yaml'), readDataFile(file, contract)]));
}

export function fingerprintOf(folders: string[]): string {
  const hash = createHash('sha256');
  for (const file of folders.flatMap(yamlFilesIn)) hash.update(file).update(readFileSync(join(DATA_FOLDER, file)));
  return hash.digest('hex');
}
