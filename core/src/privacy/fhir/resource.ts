/** A FHIR R4 resource. FHIR allows no null, empty text or empty list, so what is not known is left undefined. */
export interface Resource {
  resourceType: string;
  id: string;
  [element: string]: unknown;
}

const addressOf = (id: string): string => `urn:uuid:${id}`;

export function referenceTo(id: string): { reference: string } {
  return { reference: addressOf(id) };
}

export function bundleEntry(resource: Resource): { fullUrl: string; resource: Resource } {
  return { fullUrl: addressOf(resource.id), resource };
}

/** A concept from one of HL7's own code systems. */
export function hl7Concept(codeSystem: string, code: string): object {
  return { coding: [{ system: `http://terminology.hl7.org/CodeSystem/${codeSystem}`, code }] };
}
