import { parseBullets } from './parseBullets';

describe('parseBullets', () => {
  it.each(['- One', '  * One\r', '•One', '・One', '1. One', '2) One', '- **One**'])(
    'reads the item in %j',
    (reply) => {
      expect(parseBullets(reply)).toEqual(['One']);
    },
  );

  it.each(['Here is a summary:', '**Summary**', '3.5 million left', '-5 degrees', '---', '•'])(
    'finds no item in %j',
    (reply) => {
      expect(parseBullets(reply)).toEqual([]);
    },
  );

  it('drops repeated items', () => {
    expect(parseBullets('- One\n- Two\n- One')).toEqual(['One', 'Two']);
  });
});
