/** Returns nodemailer's options for a stored attachment whose bytes are `content`. */
export function toAttachmentPart({name, mime, contentId}, content, isInline) {
  return {
    filename: name,
    // RFC 2045 section 6.4 forbids base64 for composite types, and no other encoding keeps every byte.
    contentType: /^(message|multipart)\//.test(mime)
      ? 'application/octet-stream'
      : mime,
    contentTransferEncoding: 'base64',
    cid: isInline ? contentId : undefined,
    content,
  };
}
