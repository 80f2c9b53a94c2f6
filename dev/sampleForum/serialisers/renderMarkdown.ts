import MarkdownIt from 'markdown-it';

const markdownParser = new MarkdownIt({ html: true, linkify: true });

/** Converts Reddit's Markdown dialect to the HTML that Reddit produces for it. */
export function renderMarkdown(markdown: string): string {
  const commonMark = markdown
    .replace(/>!(.+?)!</g, '<span class="md-spoiler-text">$1</span>')
    .replace(/\^\((.+?)\)/g, '<sup>$1</sup>')
    .replace(/(^|\s)(\/?r\/(\w+))/g, '$1[$2](/r/$3)');
  return markdownParser
    .render(commonMark)
    .replace(/<(\/?)s>/g, '<$1del>')
    .replace(/style="text-align:(\w+)"/g, 'align="$1"');
}
