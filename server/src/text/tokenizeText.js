/** About 70 printed pages. Tokenizing runs on the event loop, so the rest is left out. */
const MAX_TEXT_LENGTH = 200_000;
const MAX_TOKEN_LENGTH = 64;

/** Normalization takes quadratic time in the length of a run of combining marks. */
const LONG_MARK_RUN_PATTERN = /[\uff9e\uff9f\p{M}]{30,}/gu;

/** Scripts that do not separate every word with a space. */
const UNSPACED_CHARACTER =
  '[\\p{L}\\p{M}]&&[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{scx=Hangul}\\p{sc=Thai}]';
const TOKEN_PATTERN = new RegExp(
  `([${UNSPACED_CHARACTER}]+)|[[\\p{L}\\p{M}\\p{N}]--[${UNSPACED_CHARACTER}]]+`,
  'gv',
);

/** Accents, variation selectors and soft hyphens. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u00ad/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDINGS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function foldText(text) {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(LONG_MARK_RUN_PATTERN, '')
    .normalize('NFKD')
    .slice(0, MAX_TEXT_LENGTH)
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/[ßæœøłđıς]/g, letter => LETTER_FOLDINGS[letter])
    .normalize('NFC');
}

/** Each character starts one token, so the last token is a single character. */
function splitIntoBigrams(run) {
  return [...run].map(
    (character, index, characters) => character + (characters[index + 1] ?? ''),
  );
}

/** Splits text into words without case or accents, and unspaced scripts into overlapping pairs. */
export function tokenizeText(text) {
  const tokens = [];
  for (const [word, unspacedRun] of foldText(text).matchAll(TOKEN_PATTERN)) {
    if (unspacedRun) {
      splitIntoBigrams(unspacedRun).forEach(bigram => tokens.push(bigram));
    } else {
      tokens.push(word.slice(0, MAX_TOKEN_LENGTH));
    }
  }
  return tokens;
}

const SINGLE_UNSPACED_CHARACTER_PATTERN = new RegExp(
  `^[${UNSPACED_CHARACTER}]$`,
  'v',
);

/** Whether `token` ends an unspaced run, so that longer text would continue it into a pair. */
export function isPartialBigram(token) {
  return SINGLE_UNSPACED_CHARACTER_PATTERN.test(token);
}
