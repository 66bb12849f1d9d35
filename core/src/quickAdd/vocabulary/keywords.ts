// Synonyms are separated by `|`.
import type { Vocabulary } from '../grammar/matchers';

export const DEADLINE_WORDS =
  'by|before|b4|due|due:|due by|due before|due for|deadline:|no later than|on or before';
export const DEADLINE_SUFFIXES = 'at the latest|at the very latest|at latest';
export const DATE_PREPOSITIONS = `on|due on|${DEADLINE_WORDS}`;
export const VAGUE_WORDS = 'sometime|some time|later|early|starting';
export const THIS_WORDS = 'this|this coming|the coming';
export const NEXT_WORDS = 'next|nxt';
export const WEEK_WORDS = 'week|wk';
export const WEEKEND_WORDS = 'weekend|wknd|wkend';
export const RANGE_WORDS = '-|–|—|to|through|thru|until|till|til';
export const LIST_SEPARATORS = ',|and|, and|&|+|/';

export const AT_WORDS = 'at|@|due at|at around|at about|at approx|starting at';
export const TIME_PREPOSITIONS = `around|approx|after|~|${DEADLINE_WORDS}`;
export const OCLOCK_WORDS = "o'clock|oclock|o clock|ish|-ish";
/** Hours to add to a 12-hour time. */
export const MERIDIEMS: Vocabulary<number> = { 'am|a.m|a.m.': 0, 'pm|p.m|p.m.': 12 };
export const SHORT_MERIDIEMS: Vocabulary<number> = { a: 0, p: 12 };
/** Midnight is the last minute of its day, so that "Friday at midnight" is due on Friday. */
export const NAMED_TIMES: Vocabulary<string> = {
  'noon|midday|mid-day': '12:00',
  midnight: '23:59',
};
/** Minutes from the hour that follows. */
export const HOUR_OFFSETS: Vocabulary<number> = {
  'five past': 5,
  'ten past': 10,
  'quarter past|a quarter past|quarter after|a quarter after': 15,
  'twenty past': 20,
  'twenty five past|twenty-five past': 25,
  'half past|half-past|half': 30,
  'quarter to|a quarter to|quarter till': -15,
};
/** Like `HOUR_OFFSETS`, but "five to ten" can also be a range. */
export const MINUTES_TO_HOUR: Vocabulary<number> = {
  'twenty five to|twenty-five to': -25,
  'twenty to': -20,

  'ten to': -10,
  'five to': -5,
};

export const HOUR_WORDS = 'h|hr|hrs|hour|hours';
export const MINUTE_WORDS = 'min|mins|minute|minutes';
export const NAMED_DURATIONS: Vocabulary<number> = {
  'quarter of an hour|a quarter of an hour|a quarter hour': 15,
  'half an hour|half hour|a half hour|half-hour|a half-hour|half an hr': 30,
  'three quarters of an hour': 45,
};
export const APPROXIMATION_WORDS = '~|about|around|approx|approx.|approximately|roughly|at least';
export const ESTIMATE_WORDS =
  'for|takes|should take|will take|est|est.|est:|estimate|estimate:|estimated';

export const EVERY_WORDS = 'every|every!|each|every single|once every|evry|ev';
export const REPEAT_WORDS = 'repeat|repeats|repeating|recurring|due';
export const START_WORDS =
  'starting|starts|start|beginning|begins|commencing|from|starting from|as of|effective';
export const UNTIL_WORDS = "until|till|til|'til|untill|up to|up until|through|thru|ending|ends";
export const OCCURRENCE_NOUNS = 'sessions|lessons|classes|nights|mornings|visits|payments';
export const EXCEPT_WORDS = 'except|except for|but|but not|not|excluding|apart from|other than';
export const COMPLETION_WORDS = [
  'after completion|from completion|on completion|upon completion|after completing|after completed',
  'after last completion|from last completion|from completion date|after i complete it',
  'when done|when completed|when complete|when finished|after done|once done|once completed',
  "after finishing|after i finish|after i finish it|after it's done|after last done",
  'after i last did it|after i do it|after last time|after the last time|since last done',
].join('|');

export const REMINDER_REQUESTS =
  'remind me|please remind me|pls remind me|can you remind me|set a reminder|set reminder';
export const REMINDER_WORDS = `${REMINDER_REQUESTS}|with a reminder|with reminder|alert me|notify me|ping me|warn me`;
export const REMINDER_NOUNS = 'remind|reminder|reminder:|alert|alarm|notify';
export const REMINDER_LINKS = 'to|about|that|of';
export const BEFORE_WORDS =
  'before|beforehand|early|earlier|prior|ahead|in advance|ahead of time|before it starts|before start';

export const PRIORITY_NAMES: Vocabulary<number> = {
  'high|hi|urgent|!!': 3,
  'medium|med|!': 2,
  'low|lo': 1,
};
