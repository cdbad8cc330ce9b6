// No 0/O, 1/I/L, or U beside V, 5 beside S. The alphabet's length is prime, which lets the check character
// catch every single wrong character and every swap of two.
const ALPHABET = '2346789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;

function checkCharacter(body: string): string {
  const sum = [...body].reduce((total, character, place) => total + ALPHABET.indexOf(character) * (place + 1), 0);
  return ALPHABET.charAt(sum % ALPHABET.length);
}

export function newPatientCode(randomBelow: (limit: number) => number): string {
  const body = Array.from({ length: CODE_LENGTH - 1 }, () => ALPHABET.charAt(randomBelow(ALPHABET.length))).join('');
  return body + checkCharacter(body);
}

/** Reads a code in any letter case, with or without spaces and dashes. A mistyped one is null. */
export function parsePatientCode(typed: string): string | null {
  const code = typed.toUpperCase().replace(/[\s-]/g, '');
  const isWellFormed = code.length === CODE_LENGTH && [...code].every((character) => ALPHABET.includes(character));
  return isWellFormed && code.endsWith(checkCharacter(code.slice(0, -1))) ? code : null;
}

export function formatPatientCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
