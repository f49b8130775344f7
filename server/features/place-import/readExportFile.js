import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MAX_FILE_MEGABYTES = 50;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ERROR_PAGE_LENGTH = 10_000;
const SUPPORTED_FORMATS =
  'Supported formats: Overpass JSON ([out:json]) and overpass-turbo GeoJSON.';
const FILE_ERROR_CAUSES = {
  ENOENT: 'does not exist',
  EISDIR: 'is a directory',
  EACCES: 'is not readable: permission denied',
};

const describeOverpassError = message =>
  `holds an Overpass error, so its data is incomplete: "${message.trim()}". Run the query again, if necessary for a smaller area.`;

// Overpass reports a syntax error, a timeout or a rate limit as an HTML page.
const findPageError = text =>
  text
    .slice(0, MAX_ERROR_PAGE_LENGTH)
    .match(/>Error<\/strong>:([^<]+)/)?.[1]
    .replaceAll('&quot;', "'");

const isTruncationError = (text, { message }) =>
  message.includes('Unexpected end') ||
  Number(message.match(/at position (\d+)/)?.[1]) >= text.length;

const describeSyntaxError = (text, error) => {
  if (text === '') return 'is empty.';
  if (text.startsWith('<')) {
    const pageError = findPageError(text);
    return pageError
      ? describeOverpassError(pageError)
      : `is XML or HTML. ${SUPPORTED_FORMATS}`;
  }
  if (!text.startsWith('{'))
    return `is not JSON (CSV and TSV cannot be imported). ${SUPPORTED_FORMATS}`;
  return isTruncationError(text, error)
    ? 'is truncated: the JSON ends before it is complete. Download it again.'
    : `is not valid JSON: ${error.message.replace(/\s+/g, ' ')}.`;
};

/** Returns the Overpass JSON or GeoJSON document at `filePath`. Throws an error that names the cause. */
export const readExportFile = async filePath => {
  const rejectFile = cause => {
    throw new Error(`File "${filePath}" ${cause}`);
  };

  // A pipe has no size, so the limit applies to the bytes read.
  const content = await buffer(
    createReadStream(filePath, { end: MAX_FILE_BYTES }),
  ).catch(({ code }) =>
    rejectFile(`${FILE_ERROR_CAUSES[code] ?? `is not readable: ${code}`}.`),
  );
  if (content.length > MAX_FILE_BYTES)
    rejectFile(
      `exceeds the limit of ${MAX_FILE_MEGABYTES} MB. Export a smaller area, or several files.`,
    );

  let text;
  try {
    // With `stream`, a file that ends inside a character is reported as truncated JSON.
    text = new TextDecoder('utf-8', { fatal: true })
      .decode(content, { stream: true })
      .trim();
  } catch {
    rejectFile(`is not UTF-8 text. ${SUPPORTED_FORMATS}`);
  }

  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    rejectFile(describeSyntaxError(text, error));
  }

  if (typeof document?.remark === 'string' && /error/i.test(document.remark))
    rejectFile(describeOverpassError(document.remark));
  if (!Array.isArray(document?.elements ?? document?.features))
    rejectFile(`has no "elements" or "features" array. ${SUPPORTED_FORMATS}`);
  return document;
};
