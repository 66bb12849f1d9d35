// Words that are never parsed, but show how a neighbouring date word is used.

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Always start a noun phrase. */
export const ARTICLES = createWordSet('the a an my our your their');

/** Can start a noun phrase. */
export const DETERMINERS = createWordSet(`
  the a an his her its that these those some any no more less much enough another new old usual
  regular full direct partial low hot winter summer morning afternoon evening midday in with for
  and or we i he she they got get`);

/** After an article, leave a noun phrase open. */
export const ADJECTIVE_PATTERN =
  /^(early|late|earlier|later|next|following|same|first|other|right|wrong|best|good|nice|quiet|free|busy|lazy|long|whole|perfect|[a-z]{3,}[^e]ed)$/;

/** Make the following date the subject of the task rather than its deadline. */
export const TOPIC_WORDS = createWordSet(`
  about regarding re of from since until till til through thru to into than vs versus last past
  previous dated called named titled not except between or per after like as word yesterday what`);

/** Can leave their preposition without an object: "someone to talk to". */
export const STRANDING_VERBS = createWordSet('talk speak reply respond listen');

/** Can follow a complete adverbial, and never continue a noun phrase. */
export const CONNECTIVES = createWordSet(`
  about after and around as at because before between but by for from if in into near on or over
  per re regarding so then to unless until via w when while with without during outside inside
  the a an my our your his her their i i'm i'll we we're you he she they it it's
  please pls plz thanks asap again too also anyway first latest sharp only maybe probably
  hopefully definitely ideally sometime online urgent urgently just not ok all both
  ask bring don't dont do remember need must should is are will let's take wear
  est edt cst cdt mst mdt pst pdt et ct pt gmt bst utc cet cest ist aest`);

/** Imperatives that are rarely nouns. */
export const UNAMBIGUOUS_VERBS = createWordSet(`
  add apply approve arrange ask attend bring buy cancel choose collect confirm create decide
  defrost delete deliver descale discuss do empty feed fetch fill find finish get give go have
  learn make meditate mow pay prepare put reconcile remove renew replace send submit take tell
  water write`);

const OTHER_VERBS = createWordSet(`
  answer back bake book build call catch change charge chase check clean clear close compare
  complete contact cook cut declutter deploy download draft drive drop edit email file finalise
  finalize fix fly fold follow grab hand hang help hoover install invite invoice iron join leave
  log look mail meet message mop move nudge open order organise organize pack paint phone pick
  ping plan plant play post practice practise prep print proofread prune publish read rebook
  record refill register remind repair reply reschedule research resend reserve restore return
  review revise rewrite ring rotate run scan schedule see sell set share ship shop sign skip sort
  sow start stop stretch study swap sweep swim talk test text thank tidy transfer try turn unpack
  update upload vacuum visit walk wash watch work wrap`);

/** Imperatives that commonly start a task. */
export const TASK_VERBS: ReadonlySet<string> = new Set([...UNAMBIGUOUS_VERBS, ...OTHER_VERBS]);

/** Complete a phrasal verb. */
export const PARTICLES = createWordSet('up out off down over back through');

/** Cannot end a title unless they complete a phrasal verb. */
export const STRANDED_WORDS = createWordSet('in on at for with and is was reads shows says');

/** Can take the title of a book, film or song as their object. */
export const MEDIA_VERBS = createWordSet(`
  watch rewatch read reread learn rent see borrow stream download play buy order finish return
  renew cancel subscribe unsubscribe listen`);

/** Take a day or a week as their object. */
export const PLANNING_VERBS = createWordSet('plan organise organize timebox');

/** Name an appointment, so a date after them is its date. */
export const EVENT_NOUNS = createWordSet(`
  appointment appt meeting mtg interview exam quiz lecture seminar class lesson session workshop
  webinar conference standup sync demo presentation dentist doctor doctors gp vet physio optician
  therapy haircut massage checkup breakfast brunch lunch dinner coffee drinks party wedding funeral
  concert gig game match training rehearsal gym yoga pilates tennis football soccer golf run swim
  flight train bus ferry taxi delivery pickup viewing inspection shift call
  offsite retro kickoff deadline launch trip holiday vacation ceremony recital audition`);

/** Form a compound with a preceding day: "Sunday school". */
export const DAY_NAMED_NOUNS = createWordSet(`
  roast school best paper papers times league club job blues motivation sale sales deals special
  specials edition crossword show notes agenda playlist routine recipe recipes ideas subscription
  template checklist rota tickets costume menu outfit`);

export const HONORIFICS = createWordSet('mr mrs ms miss prof');

export const SUBORDINATORS = createWordSet('if whether why that which who what when where');

/** End an embedded clause that a following date belongs to. */
export const STATE_WORDS = createWordSet(`
  free available busy late early missing cancelled canceled around away open opens closed close closes works working runs coming come
  deliver delivers starts ends leaves happened said is are was were be`);

/** Start a date that cannot modify a following noun. */
export const ADVERBIAL_OPENERS = createWordSet('this next on by');

/** Follow a duration that does not count from now. */
export const OFFSET_ANCHORS = createWordSet('before after ago prior early ahead of');

export const LOCATION_PREPOSITIONS = createWordSet('in at to from on into');

export const NUMBER_JOINERS = createWordSet('or to and by in');

/** Take an object with "on", "at" or "in". */
export const PREPOSITIONAL_VERBS = createWordSet(`
  work working decide focus comment comments agree report feedback notes update check up off
  reflect settle vote bid based look looking put fit log fill hand turn send invest take bring weigh`);

/** Form a phrasal verb with "by", which then stays in the title. */
export const VISITING_VERBS = createWordSet('stop drop swing come pop');

/** Directly precede a number that is an identifier, a score or a setting. */
export const NUMBER_LABELS = createWordSet(`
  page pages pg pp chapter chapters chap ch section sections part parts step steps question
  questions problem problems exercise exercises ex verse verses episode episodes season level grade
  year years age ages size sizes room flat apt unit suite gate platform seat seats row number no
  ref code serial model sku version v ratio scale score scored rated rating odds slide slides item
  items set sets batch day week timestamp pace lane table track figure fig line lines
  aisle bay shelf floor block building stand stall ward terminal route junction exit zone lot plot
  round phase stage module tier term volume vol issue attempt dose channel port`);

/** Directly precede a number with a colon that is a verse, a ratio or a duration. */
export const RATIO_LABELS = createWordSet(`
  ratio scale score odds timestamp pace sub under verse verses chapter section
  genesis exodus psalm psalms proverbs isaiah jeremiah romans corinthians galatians ephesians
  philippians hebrews revelation acts`);

/** Start a task in which "by" introduces an amount. */
export const SCALING_VERBS = createWordSet(`
  reduce increase decrease shorten lengthen widen shrink scale multiply divide dilute lower raise
  trim overlap beat`);

/** Start a task in which a fraction or a ratio is the object. */
export const RATING_VERBS = createWordSet('rate score convert simplify resize crop dilute mix');

/** With one of `SETTING_NOUNS`, start a task in which "at" introduces an amount. */
export const SETTING_VERBS = createWordSet('set keep leave hold cap limit sell buy fix lock');
export const SETTING_NOUNS = createWordSet(`
  thermostat temperature temp fridge freezer volume limit price prices rate shares stock stocks
  pressure budget size list numbers attendance headcount`);

/** Follow a number that is an amount or a time, and so not a day of the month. */
export const MEASURE_WORDS = createWordSet(`
  % ° am pm o'clock percent degrees times x each people guests dollars pounds euros bucks quid cents
  mph km miles kg lbs inch inches cm mm feet ft min mins minute minutes hour hours hr hrs days weeks
  months years more different other new options places houses flats apartments quotes items`);

export const STREET_WORDS = createWordSet(`
  street st road rd avenue ave lane ln boulevard blvd crescent terrace square gardens floor`);

/** Well-known names that contain a date word. */
export const FIXED_EXPRESSIONS = [
  'black friday|good friday|cyber monday|easter monday|easter sunday|blue monday|palm sunday',
  'ash wednesday|shrove tuesday|fat tuesday|giving tuesday|super tuesday|maundy thursday',
  'mothering sunday|remembrance sunday|small business saturday|casual friday|casual fridays',
  'taco tuesday|taco tuesdays|meatless monday|meatless mondays|throwback thursday|ruby tuesday',
  'tgi friday|tgi fridays|freaky friday|sheffield wednesday|usa today',
].join('|');
