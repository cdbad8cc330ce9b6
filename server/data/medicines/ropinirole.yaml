name: Ropinirole
ingredients: [ropinirole]
route: oral
class: Dopamine agonist
category: nerves
otherNames: [ropinirole hydrochloride]
brands: [Requip, Requip XL, Adartrel]
setId: a97d5e2d-4a17-4d80-9216-1b0780199502
uses: Treats Parkinson's disease and moderate to severe restless legs syndrome.
dosage: For Parkinson's, ordinary tablets start at 0.25 mg three times a day and rise weekly, to at most 24 mg a day. For restless legs, start with 0.25 mg 1 to 3 hours before bed; the limit is 4 mg.
doseFacts:
  - { label: Starting dose, value: 0.25 mg }
  - { label: Restless legs limit, value: 4 mg a day }
  - { label: Parkinson's limit, value: 24 mg a day }
interactions: Ciprofloxacin, fluvoxamine and oestrogen HRT raise its level, and so does giving up smoking. Metoclopramide and antipsychotics work against it.
warnings: Sleep can come on suddenly, even while driving. Family may be first to notice compulsive gambling, spending or sexual behaviour, or hallucinations. Report fainting, or restless legs starting earlier in the day, and only reduce it gradually.
pregnancy: It affected development in rats at doses close to human ones, and there is little information from women. Ask your prescriber whether it is still needed.
breastfeeding: It is expected to reduce or dry up your milk.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking makes sudden sleepiness more likely.
