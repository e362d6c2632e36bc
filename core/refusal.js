/** A rule said no and nothing was changed. `code` names the rule, and `details` the values at fault. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
