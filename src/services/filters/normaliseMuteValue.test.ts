import { MUTE_KINDS, type MuteKind } from '../../types/envelope';
import { normaliseMuteValue } from './normaliseMuteValue';

describe('normaliseMuteValue', () => {
  it.each<[MuteKind, string, string]>([
    ['author', '  Some_Name-1 ', 'some_name-1'],
    ['author', 'u/Name', 'name'],
    ['author', '/U/Name/', 'name'],
    ['author', '@name', 'name'],
    ['author', 'https://www.reddit.com/user/Name/comments/?sort=new', 'name'],
    ['author', 'old.reddit.com/u/Name', 'name'],
    ['author', '[deleted]', '[deleted]'],
    ['domain', ' https://www.Example.com/path?q=1 ', 'example.com'],
    ['domain', 'News.Example.com:8080/a', 'news.example.com'],
    ['domain', '*.example.com', 'example.com'],
    ['domain', 'example.com.', 'example.com'],
    ['domain', 'https://example.com/@alice/post', 'example.com'],
    ['domain', 'xn--bcher-kva.example', 'xn--bcher-kva.example'],
    ['domain', '127.0.0.1', '127.0.0.1'],
    ['keyword', '  Red \t Panda ', 'red panda'],
    ['keyword', 'C++', 'c++'],
    ['keyword', 'CAFE\u0301', 'café'],
    ['keyword', 'İstanbul', 'istanbul'],
    ['keyword', 'Straße', 'straße'],
  ])('normalises the %s %j to %j', (kind, input, value) => {
    expect(normaliseMuteValue(kind, input)).toEqual({ value });
  });

  it.each(MUTE_KINDS)('reports a blank %s as empty', (kind) => {
    expect(normaliseMuteValue(kind, ' \n')).toEqual({ error: 'empty' });
  });

  it.each<[MuteKind, string]>([
    ['author', 'two words'],
    ['author', 'u/'],
    ['author', 'r/science'],
    ['author', 'https://www.reddit.com/r/science'],
    ['author', 'https://example.com/u/name'],
    ['domain', 'example'],
    ['domain', '123'],
    ['domain', 'two words.com'],
    ['domain', 'example..com'],
    ['domain', 'ftp://example.com'],
    ['keyword', '\u200B\uFE0F'],
  ])('reports the %s %j as invalid', (kind, input) => {
    expect(normaliseMuteValue(kind, input)).toEqual({ error: 'invalid' });
  });

  describe.each<[MuteKind, string]>([
    ['author', 'a'.repeat(20)],
    ['domain', `${'a.'.repeat(125)}com`],
    ['keyword', '🙂'.repeat(100)],
  ])('%s length', (kind, value) => {
    it('accepts a value at the limit', () => {
      expect(normaliseMuteValue(kind, value)).toEqual({ value });
    });

    it('rejects a value over the limit', () => {
      expect(normaliseMuteValue(kind, `a${value}`)).toEqual({ error: 'tooLong' });
    });
  });
});
