import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/shared/ui';

const EXCERPT_CHARACTER_COUNT = 160;
const EXCERPT_LINE_COUNT = 4;

function getExcerpt(note: string): string {
  const firstLines = note.split('\n', EXCERPT_LINE_COUNT).join('\n');
  return [...firstLines].slice(0, EXCERPT_CHARACTER_COUNT).join('');
}

/** A long note starts as an excerpt, so that the amounts under it stay on screen. */
export function AccountNote({ note }: { note: string | null | undefined }): ReactElement | null {
  const { t } = useTranslation('accounts');
  // Holds the text instead of a flag, so that another account's note starts as an excerpt again.
  const [expandedNote, setExpandedNote] = useState<string | null>(null);
  if (!note) return null;

  const excerpt = getExcerpt(note);
  if (note === excerpt || note === expandedNote) return <Banner variant="note" message={note} />;

  return (
    <Banner
      variant="note"
      message={`${excerpt.trimEnd()}…`}
      action={{ label: t('note.showAll'), onPress: () => setExpandedNote(note) }}
    />
  );
}
