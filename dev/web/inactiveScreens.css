/*
 * On a phone a covered screen keeps its layout. In a browser the router sets display: none on it, so a recycling
 * list measures every row as zero, loses its scroll offset and requests further pages. This keeps the layout.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
