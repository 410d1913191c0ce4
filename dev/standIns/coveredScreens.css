/*
 * A phone keeps a covered screen laid out. In a browser it is taken out of the layout, where a list
 * measures its rows as empty and loses its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
