const HAN_CHARACTER = /^[\p{Unified_Ideograph}〇]$/u;
const HAN_RUNS = /[\p{Unified_Ideograph}〇]+/gu;
const SUPPLEMENT_RADICALS = /[\u2E80-\u2EF3]/g;
/** Variation selectors, zero-width spaces and the like, which may sit inside a pasted word. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * Text copied from a PDF often has these CJK Radicals Supplement code points in place of the ideographs that
 * look the same. Unlike the Kangxi radicals, they have no Unicode decomposition.
 */
const SUPPLEMENT_RADICAL_FORMS =
  '⺅⺉⺒⺓⺖⺘⺙⺠⺡⺣⺨⺭⺰⺾⻁⻂⻄⻅⻆⻈⻉⻋⻌⻏⻐⻑⻒⻓⻔⻖⻘⻙⻚⻛⻜⻝⻠⻢⻣⻤⻥⻦⻧⻨⻩⻪⻫⻬⻭⻮⻯⻰⻱⻲';
const EQUIVALENT_IDEOGRAPHS =
  '亻刂巳幺忄扌攵民氵灬犭礻纟艹虎衤西见角讠贝车辶阝钅長镸长门阝青韦页风飞食饣马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙龜亀';

/** Maps compatibility ideographs and radical code points to unified ideographs. */
export function normalizeHanText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(
      SUPPLEMENT_RADICALS,
      (form) => EQUIVALENT_IDEOGRAPHS[SUPPLEMENT_RADICAL_FORMS.indexOf(form)] ?? form,
    );
}

/** Whether `character` is exactly one Han character, in its unified or a compatibility form. */
export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER.test(normalizeHanText(character));
}

/** The normalised Han characters of `text`, split wherever anything else stands between them. */
export function extractHanRuns(text: string): string[][] {
  return (normalizeHanText(text).match(HAN_RUNS) ?? []).map((run) => Array.from(run));
}

/** The normalised Han characters of `text`, in order and with duplicates. */
export function extractHanCharacters(text: string): string[] {
  return extractHanRuns(text).flat();
}
