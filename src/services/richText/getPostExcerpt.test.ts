import { createPost } from '../../../test/support/factories';
import { getPostExcerpt } from './getPostExcerpt';

it('joins paragraphs into one line', () => {
  expect(getPostExcerpt(createPost({ selfTextHtml: '<p>One.</p><p>Two.</p>' }))).toBe('One. Two.');
});

it('conceals a spoiler that extends past the end of the excerpt', () => {
  const selfTextHtml = `<p>Ending: <span class="md-spoiler-text">${'secret '.repeat(500)}</span></p>`;

  expect(getPostExcerpt(createPost({ selfTextHtml }))).toBe('Ending: ■■■■■');
});
