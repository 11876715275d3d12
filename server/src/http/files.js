import {KIBIBYTE} from '@firmpost/common/units';
import {InvalidInputError, TooLargeError} from '../errors.js';
import {normalizeFileName, normalizeMimeType} from '../mime/fileMetadata.js';

/** More than the boundaries and part headers of a one-file form. */
const MULTIPART_OVERHEAD_BYTES = 16 * KIBIBYTE;

/** React Native's FormData percent-encodes the file name. Other clients do not. */
function decodeFileName(fileName) {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

function createSizeError({maxBytes, errorCode}) {
  return new TooLargeError(errorCode, `file exceeds ${maxBytes} bytes`, {
    field: 'file',
  });
}

function throwMalformedUpload(error) {
  throw new InvalidInputError(
    'bad_request',
    `The multipart body is malformed or incomplete: ${error.message}`,
  );
}

async function* readFileChunks(stream, limit) {
  try {
    yield* stream;
  } catch (error) {
    throwMalformedUpload(error);
  }
  if (stream.truncated) {
    throw createSizeError(limit);
  }
}

/**
 * Resolves to `{name, mime, chunks}` for the multipart field `file`. `limit` is `{maxBytes, errorCode}`,
 * and iterating `chunks` throws if the file exceeds it or is incomplete.
 */
export async function readUploadedFile(request, limit) {
  if (
    Number(request.headers['content-length']) >
    limit.maxBytes + MULTIPART_OVERHEAD_BYTES
  ) {
    throw createSizeError(limit);
  }
  const limits = {
    fileSize: limit.maxBytes,
    files: 1,
    fields: 10,
    fieldSize: KIBIBYTE,
  };
  const part = request.isMultipart()
    ? await request.file({limits}).catch(throwMalformedUpload)
    : undefined;
  if (part?.fieldname !== 'file') {
    throw new InvalidInputError(
      'file_required',
      'The multipart field file is missing',
      {field: 'file'},
    );
  }
  return {
    name: normalizeFileName(decodeFileName(part.filename ?? '')),
    mime: normalizeMimeType(part.mimetype),
    chunks: readFileChunks(part.file, limit),
  };
}

/** Headers that make a browser save the file and never render it (RFC 6266). */
export function getDownloadHeaders({name, mime, size}) {
  const asciiName = name.replace(/[^\w .-]/g, '_');
  const encodedName = encodeURIComponent(name).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
  return {
    'Content-Type': mime,
    ...(size !== undefined && {'Content-Length': size}),
    'Content-Disposition': `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`,
    'Content-Security-Policy': "default-src 'none'; sandbox",
  };
}
