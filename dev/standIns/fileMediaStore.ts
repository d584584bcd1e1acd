import type { MediaStore } from '@freguesia/mobile/lib/services';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** A `MediaStore` for tests, which keeps each file in `directory`. */
export function createFileMediaStore(directory: string): MediaStore {
  const buildFileUrl = (key: string): URL => pathToFileURL(path.join(directory, `${key}.jpg`));
  return {
    async put(key, file) {
      await mkdir(directory, { recursive: true });
      await writeFile(buildFileUrl(key), await file.readBytes(), { flag: 'wx' });
      return buildFileUrl(key).href;
    },
    url: (key) => buildFileUrl(key).href,
    remove: (key) => rm(buildFileUrl(key), { force: true }),
  };
}
