import { seedSampleData } from '../environment/seed';
import { startStack } from './stack';

/** Gives the run its own stack with the sample data, and returns the function that stops it. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const stack = await startStack(seedSampleData);

  // Worker processes inherit the environment.
  process.env.E2E_DATABASE_URL = stack.databaseUrl;
  process.env.E2E_API_URL = stack.apiUrl;
  process.env.E2E_PREVIEW_URL = stack.previewUrl;

  return stack.stop;
}
