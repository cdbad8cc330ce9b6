name: Fosamprenavir
ingredients: [fosamprenavir]
route: oral
class: HIV protease inhibitor
category: infections
otherNames: []
brands: [Lexiva, Telzir]
setId: 3a1424d8-844c-4e24-9ebd-b2c2b61b61a3
uses: Suppresses HIV as part of a combination of medicines.
dosage: A common adult dose is 700 mg twice a day, each time with 100 mg of ritonavir. People new to treatment may be given other schedules, and children are dosed by weight. Tablets can be taken with or without food.
doseFacts:
  - { label: With ritonavir, value: 700 mg }
  - { label: How often, value: Twice a day }
interactions: Those ruled out include simvastatin, lovastatin, rifampicin, St John's wort, alfuzosin, pimozide, ergot medicines, midazolam and triazolam. Many more need a dose change, and hormonal contraception is not advised with it.
warnings: A severe or blistering rash needs emergency care; mention any sulfa allergy beforehand. It can raise blood sugar and cholesterol and inflame the liver, especially with hepatitis B or C.
pregnancy: It is continued in pregnancy only when the virus is already suppressed on the twice-daily schedule. See your HIV team early, without missing doses.
breastfeeding: HIV can pass through breast milk; your HIV team will advise on feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [liver_disease, diabetes]
