/* Keeps a control that is scrolled into view, by keyboard focus or by a test, below the bars that cover a list's top. */
* {
  scroll-margin-top: 128px;
}
