/** The background and content color of each tinted element: badges, banners and icon circles. */
export const TONES = {
  neutral: { backgroundClass: 'bg-muted/10', color: 'muted' },
  accent: { backgroundClass: 'bg-accent-soft', color: 'accent' },
  note: { backgroundClass: 'bg-note-soft', color: 'note' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;
