@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* A phone's multi-line field grows with its text, and so should a browser's. */
textarea {
  field-sizing: content;
}
