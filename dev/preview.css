:root {
  color-scheme: light dark;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
