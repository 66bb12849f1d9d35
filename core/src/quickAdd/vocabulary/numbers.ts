import type { Vocabulary } from '../grammar/matchers';

const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);

const TENS = { twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, ninety: 90 };

/** Numbers `words` from 1, and combines the first nine with each of `TENS`. */
function createNumberWords(words: string[]): Vocabulary<number> {
  const compounds = Object.entries(TENS).flatMap(([tens, value]) =>
    words.slice(0, 9).map((word, index) => [`${tens} ${word}|${tens}-${word}`, value + index + 1]),
  );
  return Object.fromEntries([...words.map((word, index) => [word, index + 1]), ...compounds]);
}

export const CARDINAL_WORDS: Vocabulary<number> = { ...createNumberWords(CARDINALS), ...TENS };

export const ORDINAL_WORDS: Vocabulary<number> = {
  ...createNumberWords(ORDINALS),
  twentieth: 20,
  thirtieth: 30,
};

export const QUANTITY_WORDS: Vocabulary<number> = {
  'a|an': 1,
  'a couple|a couple of|couple|couple of': 2,
  'a few': 3,
};
