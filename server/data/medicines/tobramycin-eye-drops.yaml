name: Tobramycin eye drops
ingredients: [tobramycin]
route: ophthalmic
class: Antibiotic eye drops
category: eyes_and_ears
otherNames: [tobramycin ophthalmic]
brands: [Tobrex]
setId: 4b8716c4-0ffd-49aa-9006-a3bf5b6d19a6
uses: Treats bacterial infections of the surface of the eye and the eyelids.
dosage: Put 1 or 2 drops in the affected eye every 4 hours. A severe infection may need 2 drops every hour until it improves.
doseFacts:
  - { label: Each affected eye, value: 1–2 drops }
  - { label: Every, value: 4 h }
interactions: The drops are unlikely to affect other medicines, but mention them if you are also having aminoglycoside injections.
warnings: Itchy, swollen lids or a rash may be an allergy, so seek advice before continuing. Keep the dropper clean and leave contact lenses out.
pregnancy: Animal studies showed no harm, and little is absorbed from the eye. Women have not been studied, so the label reserves it for a clear need.
breastfeeding: The label is cautious, although the amount that could reach milk is very small.
pregnancyRisk: low
breastfeedingRisk: unknown
