/** An outside service did not do what was asked. With `final`, asking again will not help. */
export class GatewayError extends Error {
  constructor(code, { final = false, cause } = {}) {
    super(code, { cause });
    this.name = 'GatewayError';
    this.code = code;
    this.final = final;
  }
}
