import type { TestProject } from 'vitest/node';
import { getErrorMessage } from '../../src/getErrorMessage.js';
import { createMigratedDatabase, dropDatabase } from './postgres.js';

/** Migrates one template database per run. Copying it is much faster than migrating again. */
export async function setup(project: TestProject) {
  const templateName = await createMigratedDatabase().catch(error => {
    // Vitest would bury a thrown error under "No test files found" and a stack trace.
    console.error(`The tests cannot create their database. ${getErrorMessage(error)}`);
    process.exit(1);
  });
  project.provide('templateName', templateName);

  return () => dropDatabase(templateName);
}
