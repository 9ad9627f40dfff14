/** An uploaded photo or recording that cannot be processed. `code` is returned to the client. */
export class MediaError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'MediaError';
    this.code = code;
  }
}
