@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey would override `placeholderTextColor` in a browser, and is too faint. */
input::placeholder,
textarea::placeholder {
  color: var(--quiet);
}
