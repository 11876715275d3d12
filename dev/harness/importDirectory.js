import {readdir} from 'node:fs/promises';

/** Imports each module in `directoryUrl`, in name order, as `{name, ...exports}`. */
export async function importDirectory(directoryUrl) {
  const fileNames = (await readdir(directoryUrl))
    .filter(fileName => /^[\w-]+\.js$/.test(fileName))
    .sort();
  return Promise.all(
    fileNames.map(async name => ({
      name,
      ...(await import(new URL(name, directoryUrl))),
    })),
  );
}
