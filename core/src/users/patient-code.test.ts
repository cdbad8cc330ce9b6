import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPatientCode, newPatientCode, parsePatientCode } from './patient-code';

const codes = fc.infiniteStream(fc.nat()).map((draws) => newPatientCode((limit) => draws.next().value % limit));

test('a code is read back in lower case and with its space', () => {
  const readsBack = fc.property(codes, (code) => {
    expect(parsePatientCode(formatPatientCode(code).toLowerCase())).toBe(code);
  });

  fc.assert(readsBack, { seed: 1 });
});

test('one wrong character is caught', () => {
  const isCaught = fc.property(codes, fc.nat(7), fc.constantFrom(...'2379AKZ'), (code, place, wrong) => {
    fc.pre(code[place] !== wrong);
    expect(parsePatientCode(code.slice(0, place) + wrong + code.slice(place + 1))).toBeNull();
  });

  fc.assert(isCaught, { seed: 1 });
});

test('two swapped neighbours are caught', () => {
  const isCaught = fc.property(codes, fc.nat(6), (code, place) => {
    fc.pre(code[place] !== code[place + 1]);
    expect(parsePatientCode(code.slice(0, place) + code[place + 1] + code[place] + code.slice(place + 2))).toBeNull();
  });

  fc.assert(isCaught, { seed: 1 });
});
