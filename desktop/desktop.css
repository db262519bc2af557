@import './base.css';

/* PageFrame sets the colour variables from the app's theme. */
html {
  background: var(--page-color);
  scrollbar-color: var(--scrollbar-color) transparent;
}

* {
  scrollbar-width: thin;
}

html[data-layout='column'] body {
  max-width: 560px;
  margin: 0 auto;
  box-shadow: 0 0 0 1px var(--border-color);
  /* Sheets and dialogs have a fixed position in the body, which this confines to the column. */
  contain: paint;
}
