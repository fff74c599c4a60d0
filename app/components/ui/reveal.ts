/** A phone keeps the room below a focused field in view, so its error needs no help. */
export function reveal(_element: unknown): void {}
