/** Something the operator can put right. Its message is printed as it is, without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
