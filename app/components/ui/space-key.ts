/** A phone activates every kind of control in one way. */
export const pressOnSpace = (_press: () => void): object => ({});
