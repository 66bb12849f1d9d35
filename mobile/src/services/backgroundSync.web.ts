/** A page cannot run after it is closed. */
export const backgroundSync = null;
