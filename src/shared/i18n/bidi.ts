const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTIONAL_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Keeps user text, such as a name, from reordering the sentence around it. */
export function isolateText(text: string): string {
  // An unbalanced control character in `text` would end the isolate early.
  return FIRST_STRONG_ISOLATE + text.replace(DIRECTIONAL_CONTROLS, '') + POP_DIRECTIONAL_ISOLATE;
}

/** Keeps an amount, a rate or a phone number left-to-right inside a right-to-left sentence. */
export function isolateLtrText(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
