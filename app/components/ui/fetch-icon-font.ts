/** A phone has the font in its bundle. */
export const fetchIconFont = (): Promise<void> => Promise.resolve();
