/** For the artwork of an item that can't be played without the server. */
export const UNAVAILABLE_STYLE = { opacity: 0.32 };
