/**
 * An outside service did not do what was asked. With `final`, asking again will not help. With
 * `mayHaveGone`, it never said so, and asking again may do the thing twice.
 */
export class GatewayError extends Error {
  constructor(code, { final = false, mayHaveGone = false, cause, providerCode } = {}) {
    super(code, { cause });
    this.name = 'GatewayError';
    this.code = code;
    this.providerCode = providerCode;
    this.final = final;
    this.mayHaveGone = mayHaveGone;
  }
}
