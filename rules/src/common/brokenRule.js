/** Thrown for what the rules do not allow. `kind` is `invalid`, `not_allowed` or `conflict`; the message is fit to show. */
export class BrokenRule extends Error {
  constructor(kind, message, code = kind) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}
