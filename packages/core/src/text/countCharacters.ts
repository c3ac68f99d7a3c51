/**
 * One user-perceived character: a flag (two regional indicators), or a base followed by its combining marks,
 * skin tone and tag characters, and by any pictographs joined to it with U+200D.
 */
const USER_PERCEIVED_CHARACTER =
  /\r\n|\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?)*/gu;

/** Counts user-perceived characters, not UTF-16 units. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return text.normalize('NFC').match(USER_PERCEIVED_CHARACTER)?.length ?? 0;
}
