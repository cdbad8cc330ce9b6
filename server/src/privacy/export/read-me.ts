export const READ_ME = `Your Halewise data

This is everything that the Halewise server holds about you. It has no password, so keep it somewhere private.
Parts that you have never used may be left out.

vitals.csv         Your readings, for a spreadsheet. Halewise can import this file again.
doses.csv          Each dose of your medicines: taken, skipped, missed or still pending.
documents/         The photos and PDFs of your own documents.
records/           The lab reports and invoices that facilities published to you.
uploads/           Files that were sent but are not attached to anything.
fhir-bundle.json   Your health record in FHIR R4, a format that hospital systems and other health apps read.
data/              All of it as JSON, one file for each kind of entry.

A time that ends in Z is in UTC. The date and time of a dose are those of your own clock.
`;
