import { createWordSet } from '@/lib/text/create-word-set';

export const ENGLISH_STOP_WORDS = createWordSet(`
  a about after all also am an and any are as at be been before being but by can could did do does
  doing for from had has have having he her here him his how i if in into is it its just many may me
  might much must my no nor not of on or our out s shall she should so some such t than that the
  their them then there these they this those to too up us very was we were what when where whether
  which while who whom whose why will with would you your`);

// German, Spanish, French, Italian, Portuguese and Dutch, without accents, as `splitWords` emits them.
const OTHER_STOP_WORD_SETS = [
  `aber als also am an auch auf aus bei beim bin bis da dann darf das dass dem den der des die diese
   diesem diesen dieser dieses du durch ein eine einem einen einer eines er es fur gab gibt habe
   haben hat hatte hatten ich ihr ihre ihren ihrer im in ist kann konnen man mein meine meinem
   meinen meiner mich mir mit muss mussen nach nicht noch nur oder sein seine seinem seinen seiner
   sich sie sind so soll uber um und uns unter viel viele vom von vor wann war waren warum was
   welche welchem welchen welcher welches wem wen wenn wer werden wie will wir wird wo wodurch wofur
   woher wohin womit worauf wozu wurde wurden zu zum zur`,
  `a al como con cual cuales cuando cuanta cuantas cuanto cuantos de debe debo del desde donde el
   ella en entre era eran es esa ese esta estaba estan este fue fueron ha habia han hay la las le
   les lo los mas me mi mis muy no o para pero por puede puedo que quien quienes se ser si sin sobre
   son su sus tambien tengo tiene un una uno y ya yo`,
  `a ai au aux avec c ce ces cette combien comment d dans de des dois doit du elle elles en est et
   etait ete etre il ils j je l la le les leur leurs ma mais me mes mon n ne nous on ont ou par pas
   peut peux plus pour pourquoi puis qu quand que quel quelle quelles quels qui quoi s sa se ses si
   son sont sur t un une votre vous y`,
  `a ai al alla che chi ci come con cosa da dal dalla degli dei del dell della delle devo di dove e
   era gli ha hanno ho i il in l la le lo ma mi mia mio nel nella non o per perche piu posso puo
   qual quale quali quando quante quanti quanto questa questo se si sono su sua sul sulla suo un una
   uno`,
  `a ao aos as com como da das de devo do dos e ela ele em era essa esse esta este eu foi foram ha
   mais mas me meu minha na nao nas no nos o onde os ou para pela pelo pode por posso quais qual
   quando quantas quanto quantos que quem sao se ser seu sua tem tenho um uma`,
  `aan als bij dan dat de deze die dit door een en er haar heb hebben heeft het hij hoe hoeveel ik
   in is je kan maar mag met mijn moet naar niet of om ook op over te tot u uit uw van voor waar
   waarom wanneer was wat we welk welke werd wie worden wordt ze zijn`,
].map(createWordSet);

const OTHER_STOP_WORDS = new Set(OTHER_STOP_WORD_SETS.flatMap((stopWords) => [...stopWords]));

// One such word is as likely to be an English word or abbreviation: "war", "son", "MIT", "mA".
const MIN_LANGUAGE_EVIDENCE = 2;
const LANGUAGE_SAMPLE_WORD_COUNT = 20;
// "Did the man die in the war?" has three English stop words and four German ones.
const MIN_RATIO_TO_ENGLISH = 2;

/** True for an English stop word. `word` must come from `splitWords`. */
export function isStopWord(word: string): boolean {
  return ENGLISH_STOP_WORDS.has(word);
}

/** Removes the stop words of English, and those of the language that `words` are in. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !ENGLISH_STOP_WORDS.has(word));
  const stopWords = hasLanguageEvidence(contentWords) ? selectStopWords(words) : ENGLISH_STOP_WORDS;
  if (stopWords === ENGLISH_STOP_WORDS) return contentWords;
  return contentWords.filter((word) => !stopWords.has(word));
}

/** True when the stop words among `words` are those of a listed language other than English. */
export function isOtherLanguage(words: string[]): boolean {
  return removeStopWords(words).length < words.filter((word) => !isStopWord(word)).length;
}

function hasLanguageEvidence(contentWords: string[]): boolean {
  const sample = contentWords.slice(0, LANGUAGE_SAMPLE_WORD_COUNT);
  const evidence = new Set(sample.filter((word) => OTHER_STOP_WORDS.has(word)));
  return evidence.size >= MIN_LANGUAGE_EVIDENCE;
}

function selectStopWords(words: string[]): ReadonlySet<string> {
  const distinctWords = [...new Set(words)];
  const countMatches = (stopWords: ReadonlySet<string>): number =>
    distinctWords.filter((word) => stopWords.has(word)).length;
  const matchCounts = OTHER_STOP_WORD_SETS.map(countMatches);
  const bestCount = Math.max(...matchCounts);
  return bestCount >= MIN_RATIO_TO_ENGLISH * countMatches(ENGLISH_STOP_WORDS)
    ? OTHER_STOP_WORD_SETS[matchCounts.indexOf(bestCount)]
    : ENGLISH_STOP_WORDS;
}
