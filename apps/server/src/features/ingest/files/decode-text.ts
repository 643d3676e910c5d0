import { isUtf8 } from 'node:buffer';

function detectEncoding(bytes: Buffer, fallbackEncoding: string): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'utf-16be';
  // ASCII text in UTF-16 without a byte order mark is also valid UTF-8.
  if (fallbackEncoding.startsWith('utf-16')) return fallbackEncoding;
  return isUtf8(bytes) ? 'utf-8' : fallbackEncoding;
}

/** Unicode is detected per file, so a directory may mix it with `fallbackEncoding`. */
export function decodeText(bytes: Buffer, fallbackEncoding: string = 'windows-1252'): string {
  const decoder = new TextDecoder(detectEncoding(bytes, fallbackEncoding));
  // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which lacks ’, Š and Ž.
  return decoder.decode(bytes, { stream: true }) + decoder.decode();
}
