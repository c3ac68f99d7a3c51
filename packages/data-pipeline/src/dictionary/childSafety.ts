import { readTableRows, splitCell } from '../tableFile';
import { computeOnce } from '../collections';

function createTermPattern(terms: string): RegExp {
  return new RegExp(`\\b(?:${terms.trim().split(/\s+/).join('|').replaceAll('_', ' ')})\\b`, 'i');
}

/** Terms are regular expressions, separated by white space, with `_` for a space. */
const OBSCENE_TERMS = createTermPattern(String.raw`
  vulgar(?=[),]) obscen\w+ taboo(?=\)) fuck\w* shit\w* bitch\w* bastard cunt dick ass(hole)? (god)?damn\w*
  sex(?!agenary|tant|tet)\w* (homo|hetero|bi|trans)sexual\w* porn\w* erotic\w* lewd\w* lust(ful|s)? lascivious\w*
  licentious\w* lecher\w* salacious debauch\w* wanton_woman promiscu\w+ aphrodisiac orgasm\w* masturbat\w+
  ejaculat\w+ copulat\w+ coitus (have|having)_intercourse make_love fornicat\w+ adulter(y|er|ess|ous) incest\w*
  rap(e|ed|ist)(?!_\(|seed|_plant) molest\w* prostitut\w+ whore\w* brothel\w* courtesan\w* pimp slut\w* harlot
  gigolo paramour cuckold\w* concubine\w* extramarital illicit_(love|relations\w*|affair) catamite sodomy
  penis phallus vagina\w* vulva clitoris testic\w+ scrotum genital\w* genitalia semen sperm(?!_whale) pubic
  nipples? condoms? contracepti\w+ abortion impoten\w+ virginity hymen venereal syphilis gonorrh\w+ castrat\w+
  nude striptease seduc\w+ flirt\w* pervert cunnilingus fellatio amorous gay(?!;_bright) lesbian
`);

const HARMFUL_TERMS = createTermPattern(String.raw`
  slang derog\w* pejorative offensive(?=[),]) slur curse_word euphemistic_(variant|equivalent) swear_?word insult(?=\)) neologism
  opium heroin cocaine marijuana cannabis morphine (meth)?amphetamine ketamine narcotics? illegal_drugs?
  drug_(addict|deal|traffic|abuse|lord|user)\w* (take|taking|use|using|on)_drugs
  gambl\w+ casino suicid\w+ murder\w* massacre\w* assassin\w* behead\w* decapitat\w+ dismember\w* tortur\w+
  mutilat\w+ genocide homicide manslaughter corpses? dead_body cadaver carnage bloodbath terroris\w+
  put_to_death death_(penalty|sentence) execution_(ground|by) executioner hang_oneself
  (beat|stab|flog|hack|starve|burn|shoot|choke)\w*_(sb_)?(to_death|dead) strangle corporal_punishment
`);

/** A character may be glossed "to kill", but no example word is about killing, crime or drunkenness. */
const UNSUITABLE_WORD_TERMS = createTermPattern(String.raw`
  kill(s|ed|er|ing)?(?!_time) slaughter\w* slay exterminat\w+ annihilat\w+ bloody bloodshed gunshot gun_down
  crimes?_of hooligan\w* gangster\w* kidnap\w* lynch\w* mistress naked drunkard addict\w*
`);

function readEntries(fileName: string): string[] {
  return readTableRows(`dictionary/${fileName}`).flatMap(([, cell]) => splitCell(cell));
}

const getBlockedPattern = computeOnce(() => new RegExp(readEntries('blockedWords.tsv').join('|'), 'u'));
const getAllowedWords = computeOnce(() => new Set(readEntries('allowedWords.tsv')));

export function isSafeSense(sense: string): boolean {
  return !OBSCENE_TERMS.test(sense) && !HARMFUL_TERMS.test(sense);
}

/** The first of `senses` is the main sense, which is held to a stricter test. */
function hasOnlySafeSenses(senses: readonly string[]): boolean {
  return senses.every(isSafeSense) && !UNSUITABLE_WORD_TERMS.test(senses[0] ?? '');
}

/** Whether children may see the word `text`. The tables decide first, because English senses do not show everything. */
export function isSafeWord(text: string, senses: readonly string[]): boolean {
  return getAllowedWords().has(text) || (!getBlockedPattern().test(text) && hasOnlySafeSenses(senses));
}
