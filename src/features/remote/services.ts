export interface Haptics {
  playKeyFeedback(): void;
}
