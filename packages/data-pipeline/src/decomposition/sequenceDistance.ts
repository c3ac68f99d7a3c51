const INSERTION_COST = 1.5;
const SUBSTITUTION_COST = 1;
/** A component changes these classes with its position: 竖 and 撇 in 月, 竖 and 点 in 雨, 横 and 撇 in 丰. */
const POSITIONAL_SUBSTITUTIONS = new Set(['23', '32', '24', '42', '13', '31', '34', '43', '14', '41']);
const POSITIONAL_SUBSTITUTION_COST = 0.7;

function getSubstitutionCost(firstDigit: string, secondDigit: string): number {
  if (firstDigit === secondDigit) return 0;
  return POSITIONAL_SUBSTITUTIONS.has(firstDigit + secondDigit)
    ? POSITIONAL_SUBSTITUTION_COST
    : SUBSTITUTION_COST;
}

/** Weighted edit distance between two sequences of stroke class digits. */
export function calculateSequenceDistance(first: string, second: string): number {
  if (first === second) return 0;
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index * INSERTION_COST);
  for (const firstDigit of first) {
    const row = [previousRow[0] + INSERTION_COST];
    for (let index = 0; index < second.length; index++) {
      row.push(
        Math.min(
          previousRow[index] + getSubstitutionCost(firstDigit, second[index]),
          previousRow[index + 1] + INSERTION_COST,
          row[index] + INSERTION_COST,
        ),
      );
    }
    previousRow = row;
  }
  return previousRow[second.length];
}

/** Counts the digits of either sequence that the other lacks, whatever their order. */
export function countUnpairedDigits(first: string, second: string): number {
  const surplusByClass = [0, 0, 0, 0, 0, 0];
  for (const digit of first) surplusByClass[Number(digit)]++;
  for (const digit of second) surplusByClass[Number(digit)]--;
  return surplusByClass.reduce((sum, surplus) => sum + Math.abs(surplus), 0);
}
