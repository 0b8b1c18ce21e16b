/* A phone mirrors the alignment of a Text, but not that of a TextInput. */
html[dir='rtl'] .text-left:not(input, textarea) {
  text-align: right;
}

html[dir='rtl'] .text-right:not(input, textarea) {
  text-align: left;
}

/* A View's `direction` overrides the app's for the text inside it. */
#root [style*='direction: rtl'] .text-left {
  text-align: right;
}

#root [style*='direction: ltr'] .text-left {
  text-align: left;
}

/*
 * On a phone a covered screen keeps its layout. Under `display: none` a FlashList measures its
 * rows as 0 high and renders far too many.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone the first letter of a text sets its reading order, but not its start and end edges. */
[dir='auto'] {
  direction: inherit;
  unicode-bidi: plaintext;
}

/* A phone draws no focus ring, and an input has no intrinsic minimum width. */
#root :is(input, textarea) {
  min-width: 0;
  outline: none;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A phone's scroll indicators take no space. */
#root * {
  scrollbar-width: none;
}

.system-dialog {
  width: min(22rem, 100vw - 2rem);
  margin: auto;
  padding: 1.25rem;
  border-radius: 1rem;
  color-scheme: light dark;
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog:has(iframe) {
  width: min(56rem, 100vw - 2rem);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog form {
  display: grid;
  gap: 0.75rem;
}

.system-dialog h2 {
  font-weight: 600;
}

.system-dialog p {
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

.system-dialog iframe {
  width: 100%;
  height: 60vh;
  border: 1px solid GrayText;
  background: white;
  color-scheme: light;
}

.system-dialog :is(a, button, input) {
  width: 100%;
  padding: 0.625rem;
  border: 1px solid GrayText;
  border-radius: 0.5rem;
  text-align: center;
}
