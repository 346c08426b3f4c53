import { act } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 5;
const FLUSH_STEP_MS = 20;

/** Lets requests that answer at once, the renders that follow them, and animations finish. */
export async function flushUpdates() {
  // React commits only at the end of `act`, and a commit can start another request.
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
