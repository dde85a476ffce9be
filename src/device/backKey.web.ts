/** A page has no Back key of its own. */
export const takeBackKey = (_handle: () => void) => () => {};
