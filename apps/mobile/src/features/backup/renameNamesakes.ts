import { validateProfileName, type Profile } from '../profiles/profileSchema';

/** Shortens `name` as far as the suffix requires. */
function appendNumber(name: string, number: number): string {
  const codePoints = Array.from(name);
  const getName = (): string => `${codePoints.join('').trimEnd()} (${number})`;
  while (validateProfileName(getName()) === 'tooLong') codePoints.pop();
  return getName();
}

/** Numbers each of `restoredProfiles` whose name is that of one of `storedProfiles`: 小明 becomes 小明 (2). */
export function renameNamesakes(
  restoredProfiles: readonly Profile[],
  storedProfiles: readonly Profile[],
): Profile[] {
  const takenNames = new Set([...storedProfiles, ...restoredProfiles].map(({ name }) => name));
  return restoredProfiles.map((profile) => {
    if (!storedProfiles.some(({ name }) => name === profile.name)) return profile;
    let name = profile.name;
    for (let number = 2; takenNames.has(name); number++) name = appendNumber(profile.name, number);
    takenNames.add(name);
    return { ...profile, name };
  });
}
