/*
 * The navigator takes a covered screen out of the layout. A list in it then measures every row as zero high, draws
 * them all and loses its place. So the screen stays laid out, and is only hidden.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
