/*
 * The navigator hides a covered screen with `display: none`. A list on it would then measure every row as
 * zero, find room for all of them, and draw thousands. Hidden this way, it keeps its size.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
