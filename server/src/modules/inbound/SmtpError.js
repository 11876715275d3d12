/** A rejection whose code and message are sent to the SMTP client. A 4xx code makes it retry. */
export class SmtpError extends Error {
  constructor(responseCode, message) {
    super(message);
    this.responseCode = responseCode;
  }
}
