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

/** Make the following date the subject of the task rather than its deadline. */
export const TOPIC_WORDS = createWordSet(`
  about regarding re of from since until till til through thru to into than vs versus last past
  previous dated called named titled not except between or per after like as word yesterday`);

/** Can follow a complete adverbial, and never continue a noun phrase. */
export const CONNECTIVES = createWordSet(`
  about after and around as at because before between but by for from if in into near on or over
  per re regarding so then to unless until via w when while with without during outside inside
  the a an my our your his her their i i'm i'll we we're you he she they it it's
  please pls plz thanks asap again too also instead anyway first latest sharp only maybe probably
  hopefully definitely ideally sometime online urgent urgently just not ok
  ask bring don't dont do remember need must should is are will let's take wear
  est edt cst cdt mst mdt pst pdt et ct pt gmt bst utc cet cest ist aest`);

/** Imperatives that commonly start a task. */
export const TASK_VERBS = createWordSet(`
  add answer apply approve arrange ask attend back bake book bring build buy call cancel catch
  change charge chase check choose clean clear close collect complete confirm contact cook create
  cut decide declutter defrost delete deliver deploy discuss do download draft drive drop edit
  email empty feed fetch file fill find finalise finalize finish fix fly fold follow get give go
  grab hand hang have help hoover install invite invoice iron join learn leave log look mail make
  meditate meet message mop move mow open order organise organize pack paint pay phone pick ping
  plan plant play post practice practise prep prepare print publish put read rebook record refill
  register remind renew repair replace reply reschedule research reserve return review revise ring
  run scan schedule see sell send set share ship shop sign skip sort start stop stretch study submit
  swap sweep swim take talk tell test text tidy transfer try turn update upload vacuum visit walk
  wash watch water work wrap write`);

/** Take an object with "on", "at" or "in". */
export const PREPOSITIONAL_VERBS = createWordSet(`
  work working decide focus comment comments agree report feedback notes update check up off
  reflect settle vote bid based look looking put fit log fill hand turn send invest`);

/** Form a phrasal verb with "by", which then stays in the title. */
export const VISITING_VERBS = createWordSet('stop stopping drop dropping swing come coming pop');

/** Precede a number that is an identifier, a score or a setting. */
export const NUMBER_LABELS = createWordSet(`
  page pages pp chapter chapters ch section sections part step steps question questions problem
  problems exercise exercises verse verses episode episodes season level grade year years age ages
  size sizes room flat apt unit suite gate platform seat seats row number no version v release
  build ratio scale score scored rated rating odds slide slides item items set sets batch day week
  thermostat temperature temp volume limit cap capped price priced timestamp pace signature
  genesis exodus psalm psalms proverbs isaiah jeremiah romans corinthians galatians ephesians
  philippians hebrews revelation acts`);

/** Start a task in which a bare number is an amount. */
export const QUANTITY_VERBS = createWordSet(`
  reduce increase decrease shorten lengthen widen shrink scale multiply divide dilute lower raise
  rate score cap limit price convert simplify resize crop round`);

/** Follow a number that is an amount or a time, and so not a day of the month. */
export const MEASURE_WORDS = createWordSet(`
  % ° am pm o'clock percent degrees times x each people guests dollars pounds euros bucks quid cents
  mph km miles kg lbs inch inches cm mm feet ft min mins minute minutes hour hours hr hrs days weeks
  months years more different other new options places houses flats apartments quotes items`);

export const STREET_WORDS = createWordSet(`
  street st road rd avenue ave lane ln boulevard blvd crescent terrace square gardens`);

/** Well-known names that contain a date word. */
export const FIXED_EXPRESSIONS = [
  'black friday|good friday|cyber monday|easter monday|easter sunday|blue monday|palm sunday',
  'ash wednesday|shrove tuesday|fat tuesday|giving tuesday|super tuesday|maundy thursday',
  'mothering sunday|remembrance sunday|small business saturday|casual friday|casual fridays',
  'taco tuesday|taco tuesdays|meatless monday|meatless mondays|throwback thursday|ruby tuesday',
  'tgi friday|tgi fridays|freaky friday|sheffield wednesday|usa today',
].join('|');
