/** A refused action. `message` is written for the user, and `field` names the input at fault. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
