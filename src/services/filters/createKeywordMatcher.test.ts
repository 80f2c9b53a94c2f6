import fc from 'fast-check';
import { createKeywordMatcher } from './createKeywordMatcher';

describe('createKeywordMatcher', () => {
  it.each([
    ['spoiler', 'Spoiler inside'],
    ['spoiler', 'Spoilers, then one spoiler.'],
    ['spoiler', '_spoiler_'],
    ['spoiler', '**spoiler**'],
    ['spoiler', '«spoiler»—free'],
    ['spoiler', '⚠️spoiler⚠️'],
    ['spoiler', '1️⃣spoiler'],
    ['spoiler', 'ＳＰＯＩＬＥＲ'],
    ['spoiler', 'spoi\u00ADler'],
    ['ai', '𝐀𝐈 news'],
    ['pokémon', 'Pokémon™ cards'],
    ['café', 'A cafe\u0301 opens'],
    ['cafe\u0301', 'A CAFÉ opens'],
    ['кот', 'Мой КОТ спит'],
    ['οδός', 'Η ΟΔΟΣ'],
    ['οδος', 'ΟΔΟΣ.ΝΕΑ'],
    ['istanbul', "İSTANBUL'da"],
    ['İstanbul', 'istanbul'],
    ['ışık', 'IŞIK'],
    ['straße', 'STRASSE'],
    ['strasse', 'STRAẞE'],
    ['كتاب', 'هذا كِتَابٌ جديد'],
    ['שלום', 'שָׁלוֹם עולם'],
    ['चुनाव', 'आज चुनाव।'],
    ['კატა', 'ჩემი კატა'],
    ["don't", 'Don’t look'],
    ['don’t', "DON'T look"],
    ['pear', 'Pear’s new phone'],
    ['élection', "l'élection"],
    ['covid-19', 'COVID\u201119'],
    ['c++', 'Learning C++ today'],
    ['.net', 'ASP.NET'],
    ['(', 'a(b)'],
    ['[oc]', '[OC] My cat'],
    ['\\', 'a\\b'],
    ['❤️', 'I ❤ it'],
    ['❤', 'I❤️it'],
    ['👍', '👍🏽'],
    ['🇺🇸', '🇦🇺🇺🇸'],
    ['red panda', 'A red \n\t panda'],
    ['red  panda', 'A red\u00A0panda'],
    ['選挙', '明日の選挙について'],
    ['ガム', 'ｶﾞﾑを買う'],
    ['iphone', '新しいiPhoneを買う'],
    ['iphone', 'ซื้iPhoneใหม่'],
    ['แมว', 'ฉันรักแมวมาก'],
    ['선거', '내일 선거가 있다'],
    ['선거', '선거에서는'],
    ['bts', 'BTS는'],
  ])('finds %j in %j', (keyword, text) => {
    expect(createKeywordMatcher([keyword])(text)).toBe(true);
  });

  it.each([
    ['spoiler', 'Spoilers'],
    ['spoiler', 'nospoiler'],
    ['ps', 'PS5'],
    ['caf', 'café'],
    ['cafe', 'cafe\u0301'],
    ['кот', 'который час'],
    ['мои', 'мой'],
    ['कम', 'कमी'],
    ['კატა', 'კატალოგი'],
    ['won', 'It won’t work'],
    ['c++', 'abc++'],
    ['c++', 'c + +'],
    ['a.c', 'abc'],
    ['.*', 'anything'],
    ['a|b', 'a b'],
    ['red panda', 'red pandas'],
    ['red panda', 'red, panda'],
    ['🇺🇸', '🇦🇺🇸🇪'],
    ['か', 'か\u3099'],
    ['ปก', 'ปกิ'],
    ['말', '말레이시아'],
    ['말', '정말'],
    ['', 'anything'],
    [' \uFE0F', 'any thing'],
  ])('does not find %j in %j', (keyword, text) => {
    expect(createKeywordMatcher([keyword])(text)).toBe(false);
  });

  it.each(['red panda', 'big panda'])('finds %j among phrases that share a word', (text) => {
    expect(createKeywordMatcher(['red panda', 'big panda'])(text)).toBe(true);
  });
});

describe('createKeywordMatcher properties', () => {
  const RUN_PARAMETERS = { seed: 20270109, numRuns: 1000 };
  const wordArbitrary = fc.string({
    unit: fc.constantFrom(...'abéøкλբ7'),
    minLength: 1,
    maxLength: 3,
  });
  const keywordArbitrary = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .filter((keyword) => /[\p{L}\p{N}\p{P}\p{So}]/u.test(keyword));

  it('finds any visible keyword that stands between spaces', () => {
    fc.assert(
      fc.property(fc.string(), keywordArbitrary, fc.string(), (prefix, keyword, suffix) => {
        expect(createKeywordMatcher([keyword])(`${prefix} ${keyword} ${suffix}`)).toBe(true);
      }),
      RUN_PARAMETERS,
    );
  });

  it('ignores letter case and normalisation form', () => {
    const casedWordArbitrary = fc.string({
      unit: fc.constantFrom(...'aIıİßẞςΣόΐéЙǆﬁ'),
      minLength: 1,
    });

    fc.assert(
      fc.property(casedWordArbitrary, fc.constantFrom('NFC', 'NFD', 'NFKD'), (word, form) => {
        const hasKeyword = createKeywordMatcher([word.toLowerCase()]);

        expect(hasKeyword(word.toUpperCase().normalize(form))).toBe(true);
      }),
      RUN_PARAMETERS,
    );
  });

  it('matches a list of words exactly when one of them is a keyword', () => {
    const wordsArbitrary = fc.array(wordArbitrary);
    const separatorArbitrary = fc.constantFrom(' ', '\n', ', ', '_', '—', '🙂', 'の');

    fc.assert(
      fc.property(
        wordsArbitrary,
        wordsArbitrary,
        separatorArbitrary,
        (keywords, words, separator) => {
          const isMatchExpected = words.some((word) => keywords.includes(word));

          expect(createKeywordMatcher(keywords)(words.join(separator))).toBe(isMatchExpected);
        },
      ),
      RUN_PARAMETERS,
    );
  });

  it('treats pattern syntax as literal text', () => {
    const syntaxArbitrary = fc.string({ unit: fc.constantFrom(...'.*+?^$()[]|\\'), minLength: 1 });

    fc.assert(
      fc.property(syntaxArbitrary, syntaxArbitrary, (keyword, text) => {
        expect(createKeywordMatcher([keyword])(text)).toBe(text.includes(keyword));
      }),
      RUN_PARAMETERS,
    );
  });
});
