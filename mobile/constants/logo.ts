/** A wrench cut out of a bookmark, on a 64-point square. */
export const LOGO_PATH =
  "M13 3h38a6 6 0 0 1 6 6v49.9a2 2 0 0 1-2.9 1.8L37.5 52v-9.6A16.6 16.6 0 0 0 38.5 11.5V24L32 28l-6.5-4V11.5A16.6 16.6 0 0 0 26.5 42.4V52L9.9 60.7A2 2 0 0 1 7 58.9V9a6 6 0 0 1 6-6z";
