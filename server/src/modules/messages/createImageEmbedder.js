import {MEBIBYTE} from '@firmpost/common/units';
import {replaceContentIdUrls, toContentIdUrl} from '../../html/inlineImages.js';
import {readAttachmentContent} from '../attachments/index.js';

/** For one response. A few phone photos, and still a quick download on a mobile network. */
const MAX_EMBEDDED_BYTES = 10 * MEBIBYTE;

/**
 * Returns a function that turns a body's clean inline images into `data:` URIs, since a WebView sends
 * no bearer token. It resolves to the new `html` and the `attachments` that were not embedded.
 */
export function createImageEmbedder(db) {
  let remainingBytes = MAX_EMBEDDED_BYTES;

  return async function embedImages(html, allAttachments) {
    const dataUrls = new Map();
    const attachments = [];
    for (const attachment of allAttachments) {
      const url =
        attachment.isInline &&
        attachment.scanStatus === 'clean' &&
        toContentIdUrl(attachment.contentId);
      const useCount =
        url && !dataUrls.has(url) ? html.split(` src="${url}"`).length - 1 : 0;
      if (useCount > 0 && useCount * attachment.size <= remainingBytes) {
        remainingBytes -= useCount * attachment.size;
        const content = await readAttachmentContent(db, attachment);
        dataUrls.set(
          url,
          `data:${attachment.mime};base64,${content.toString('base64')}`,
        );
      } else {
        attachments.push(attachment);
      }
    }
    return {
      html: replaceContentIdUrls(html, url => dataUrls.get(url)),
      attachments,
    };
  };
}
