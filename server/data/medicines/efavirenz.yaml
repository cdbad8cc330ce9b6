name: Efavirenz
ingredients: [efavirenz]
route: oral
class: HIV antiviral
category: infections
otherNames: [EFV]
brands: [Sustiva, Stocrin]
setId: 13ca3456-e5bf-4bb1-af95-b1378658a358
uses: Treats HIV as part of a combination.
dosage: Adults, and children of 40 kg or more, take 600 mg once a day, best at bedtime. Smaller children are dosed by weight.
doseFacts:
  - { label: Adult dose, value: 600 mg }
  - { label: How often, value: Each bedtime }
interactions: It weakens many medicines, including contraceptive implants, methadone, voriconazole and some malaria treatments. It must not be taken with elbasvir and grazoprevir.
warnings: Dizziness and vivid dreams are common at first. Get help at once for depression, suicidal thoughts, a blistering rash or yellow skin.
pregnancy: The label advises avoiding it in the first three months because of possible harm. Do not stop HIV treatment; speak to your team promptly.
breastfeeding: It passes into milk, as can HIV, so get your HIV team's advice.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Take it on an empty stomach, since food increases its side effects.
alcohol: Alcohol adds to the dizziness and poor concentration.
cautionWith: [liver_disease, depression_or_anxiety, epilepsy]
