/** A ref that scrolls its element into view. A browser does so for a focused field, but not for its error. */
export const reveal = (element: HTMLElement | null): void =>
  void element?.scrollIntoView({ block: 'nearest' });
