import type { ExpandedTags } from 'exifreader';

/** Titles come before captions and keywords, which more often name other aircraft and places as well. */
const FIELDS = [
  ['xmp', 'title'],
  ['iptc', 'Object Name'],
  ['exif', 'XPTitle'],
  ['xmp', 'Headline'],
  ['iptc', 'Headline'],
  ['xmp', 'description'],
  ['iptc', 'Caption/Abstract'],
  ['exif', 'ImageDescription'],
  ['exif', 'XPSubject'],
  ['exif', 'XPComment'],
  ['xmp', 'subject'],
  ['xmp', 'hierarchicalSubject'],
  ['iptc', 'Keywords'],
  ['exif', 'XPKeywords'],
  ['xmp', 'Location'],
  ['iptc', 'Sub-location'],
] as const;

type Tag = { description?: unknown };

/** One text for each field that is filled in. A field's keywords are joined by commas. */
export function wordsOf(tags: ExpandedTags) {
  const texts = FIELDS.map(([group, name]) =>
    [(tags[group] as Record<string, Tag | Tag[]> | undefined)?.[name] ?? []]
      .flat()
      .flatMap(({ description }) => (typeof description === 'string' ? description.trim() : []))
      .join(', '),
  );
  return [...new Set(texts)].filter(Boolean);
}
