/** Permits `console.error` for the rest of the test, and returns the mock that records it. */
export function captureConsoleErrors() {
  return jest.spyOn(console, 'error').mockImplementation(() => {});
}
