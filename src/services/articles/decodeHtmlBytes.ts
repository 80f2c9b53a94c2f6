import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER_PATTERN = /;\s*charset=["']?([^\s"';,]+)/i;

/** Decodes by byte-order mark, then the charset of `contentType`, then `<meta>`, then as UTF-8. */
export function decodeHtmlBytes(bytes: Uint8Array, contentType: string): string {
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PARAMETER_PATTERN.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}
