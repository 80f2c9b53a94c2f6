import { Parser } from 'htmlparser2';
import { ImportError } from './ImportError';
import { parseCommunityLink } from './parseReference';

/** Returns the communities that an OPML feed list or an HTML bookmarks file links to. */
export function extractMarkupReferences(markup: string): string[] {
  const links = new Set<string>();
  const parser = new Parser(
    {
      onopentag(_tagName, attributes) {
        const link = attributes.xmlurl ?? attributes.htmlurl ?? attributes.href;
        if (link) links.add(link.trim());
      },
      onclosetag(tagName, isImplied) {
        if (tagName === 'opml' && isImplied) {
          throw new ImportError('damaged', 'markup ends before the </opml> tag');
        }
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.end(markup);

  const names = [...links].flatMap(parseCommunityLink);
  if (names.length === 0) throw new ImportError('unrecognised', 'markup links to no community');
  return names;
}
