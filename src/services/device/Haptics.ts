type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
