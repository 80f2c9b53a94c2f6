const HANGUL_PAIR_PATTERN = /^[가-힣]{2}$/;

/** Particles, plural and honorific suffixes and copula forms, which follow a noun with no space. */
const KOREAN_PARTICLES = (
  '은 는 이 가 을 를 의 에 에서 에게 에게서 께 께서 한테 한테서 와 과 랑 하고 로 으로 로서 으로서 ' +
  '로써 으로써 도 만 뿐 부터 까지 마다 보다 처럼 같이 만큼 대로 밖에 조차 마저 나 든 든지 야 요 ' +
  '란 라 라고 라는 라도 라면 들 님 씨 다 인 인가 인데 입니다 예요 였다 이었다'
).split(' ');
const KOREAN_PARTICLE_SUFFIX_PATTERN = new RegExp(
  `^(?:${KOREAN_PARTICLES.join('|')}){1,3}(?![가-힣])`,
);
const NEGATIVE_CONTRACTION_PATTERN = /^N'T(?![A-Z])/;
/** Exceeds the longest text that either suffix pattern reads. */
const SUFFIX_WINDOW_LENGTH = 12;

function isInsideKoreanWord(text: string, index: number): boolean {
  return index > 0 && HANGUL_PAIR_PATTERN.test(text.slice(index - 1, index + 1));
}

/**
 * Applies the language rules that token boundaries cannot express to a match in folded `text`:
 * a Korean word may continue only with particles, and "won" is not a word of "won't".
 */
export function isWholeWordMatch(text: string, startIndex: number, endIndex: number): boolean {
  if (isInsideKoreanWord(text, startIndex)) return false;
  const windowEndIndex = endIndex + SUFFIX_WINDOW_LENGTH;
  return isInsideKoreanWord(text, endIndex)
    ? KOREAN_PARTICLE_SUFFIX_PATTERN.test(text.slice(endIndex, windowEndIndex))
    : !NEGATIVE_CONTRACTION_PATTERN.test(text.slice(endIndex - 1, windowEndIndex));
}
