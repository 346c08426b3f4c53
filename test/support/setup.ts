import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./MockModal'));

// A test fails on any warning or error that it does not expect; see captureConsoleErrors.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockClear()
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
