/** An outside service did not do what was asked. With `final`, asking again will not help. */
export class GatewayError extends Error {
  constructor(code, { final = false, cause, providerCode } = {}) {
    super(code, { cause });
    this.name = 'GatewayError';
    this.code = code;
    this.providerCode = providerCode;
    this.final = final;
  }
}
