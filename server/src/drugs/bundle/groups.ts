import { z } from 'zod';
import { readDataFolder } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';

const GROUP_NAME = /^[A-Z][A-Z0-9_]+$/;

/** Ingredients in lower case, and groups of them in capitals. */
export const memberList = z.array(z.union([z.string().regex(GROUP_NAME), z.string().lowercase()])).min(1);

const groupFile = z.record(z.string().regex(GROUP_NAME), memberList);

function readGroups(folder: string): [string, string[]][] {
  return [...readDataFolder(`interactions/${folder}`, groupFile).values()].flatMap((file) => Object.entries(file));
}

const classes = onFirstUse(() => readGroups('classes'));

const groups = onFirstUse(() => {
  const byName = new Map<string, string[]>();
  for (const [name, members] of [...classes(), ...readGroups('mechanisms')]) {
    if (byName.has(name)) throw new Error(`The group ${name} is defined twice`);
    byName.set(name, members);
  }
  return byName;
});

function expand(member: string): string[] {
  if (!GROUP_NAME.test(member)) return [member];
  const members = groups().get(member);
  if (!members) throw new Error(`There is no group ${member}`);
  return members.flatMap(expand);
}

export function ingredientsIn(members: string[]): Set<string> {
  return new Set(members.flatMap(expand));
}

/** Ingredients whose class we know, so that the rules cover them even where we bundle no entry. */
export const classifiedIngredients = onFirstUse(() => ingredientsIn(classes().map(([name]) => name)));
