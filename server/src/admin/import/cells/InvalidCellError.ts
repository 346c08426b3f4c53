/** Its message completes a sentence that starts with the cell's value: "is not a date." */
export class InvalidCellError extends Error {
  override name = 'InvalidCellError';
}
