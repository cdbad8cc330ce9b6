import { redFlagsIn, resultOf } from '@halewise/core/symptoms/red-flags';
import { assess } from '@halewise/server/symptoms/model/assess';
import { termOf } from '@halewise/server/symptoms/vocabulary/vocabulary';

export function finding(id, durationHours = 48, severity = 'moderate') {
  return { id, implies: termOf(id).implies, durationHours, severity };
}

export function person(findings, details = {}) {
  return { age: 30, sex: 'female', findings, denied: [], unsure: [], ...details };
}

export function reporting(ids, details = {}) {
  const findings = ids.map((id) => finding(id));
  return person(findings, details);
}

export function urgencyOf(one) {
  return resultOf(assess(one), redFlagsIn(one.findings, one.age)).urgency;
}
