import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {ZipFile} from 'yazl';

/** Most bytes are attachments in base64, on which higher levels gain almost nothing. */
const COMPRESSION_LEVEL = 1;

async function addFiles(zipFile, files) {
  for await (const {name, chunks} of files) {
    const stream = Readable.from(chunks, {objectMode: false});
    zipFile.addReadStream(stream, name, {compressionLevel: COMPRESSION_LEVEL});
    await finished(stream);
  }
  zipFile.end();
}

/**
 * Streams `files`, an async iterable of `{name, chunks}`, at the reader's pace. A failure destroys the
 * stream, so an incomplete archive never looks complete.
 */
export function createZipStream(files) {
  const zipFile = new ZipFile();
  const destroyOutput = error => zipFile.outputStream.destroy(error);
  zipFile.on('error', destroyOutput);
  addFiles(zipFile, files).catch(destroyOutput);
  return zipFile.outputStream;
}
