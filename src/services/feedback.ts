/**
 * Short system messages, visible above modals. They have no action button, and iOS truncates them after two lines of
 * about 22 Latin or 11 Japanese characters.
 */
export type Toast = {
  showSuccess(message: string): void;
  showError(message: string): void;
};

export type Haptics = {
  /** For a completed action, such as finishing an assignment. */
  playSuccess(): void;
  /** For a changed value, such as an attendance status. */
  playSelection(): void;
};
