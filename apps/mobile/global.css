@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey would override `placeholderTextColor` in a browser, and is too faint. */
input::placeholder,
textarea::placeholder {
  color: var(--quiet);
}

/*
 * The navigator takes a covered screen out of the layout. Its list would then measure every row as
 * having no height, draw them all, and ask for every further page.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* Unlike `visibility`, this hides a screen without restyling all that it holds. */
[aria-hidden='true'][style*='display: none'],
[inert] {
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    visibility: hidden;
  }
}
