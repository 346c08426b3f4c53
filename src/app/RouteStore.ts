import type { NavigationState } from '@react-navigation/native';

/** Remembers, in memory only, where a user was, so that signing in again returns them there. */
export class RouteStore {
  private entry: { userId: string; state: NavigationState } | null = null;

  saveState(userId: string, state: NavigationState): void {
    this.entry = { userId, state };
  }

  getState(userId: string): NavigationState | undefined {
    return this.entry?.userId === userId ? this.entry.state : undefined;
  }

  clearState(): void {
    this.entry = null;
  }
}
