name: Ketorolac
ingredients: [ketorolac]
route: oral
class: Strong anti-inflammatory pain reliever
category: pain
otherNames: [ketorolac tromethamine, ketorolac trometamol]
brands: [Toradol, Sprix, Ketorol, Dolac, Ketanov]
setId: 688f5dec-a6db-43c6-a1f8-5df99d08d395
boxedWarning: It is for adults only and for five days at most, because it can cause fatal stomach bleeding, kidney failure, heart attack and stroke. It must not be used with past ulcers, advanced kidney disease, a bleeding risk or other anti-inflammatories, before major surgery, or in labour.
uses: Gives a few days' relief of fairly severe pain, following on from ketorolac injections.
dosage: Take 10 mg every 4 to 6 hours as needed, up to 40 mg a day; some adults under 65 are prescribed 20 mg as the first dose. Injections and tablets together must not run past 5 days. The nasal spray has its own dose, and counts towards the same days.
doseFacts:
  - { label: Dose, value: 10 mg }
  - { label: Daily limit, value: 40 mg }
  - { label: Longest course, value: 5 days }
interactions: Aspirin, ibuprofen and similar painkillers, probenecid and pentoxifylline are ruled out. Blood thinners, steroids and SSRIs add to bleeding, and it raises lithium and methotrexate.
warnings: Extra tablets give no more relief, only more risk. Get emergency care for belly pain with black stools, passing little urine, chest pain or wheezing. Never take it if aspirin or a similar painkiller has caused wheezing or hives.
pregnancy: Avoid it from 20 weeks, when it can harm the baby's kidneys and circulation, and never use it in labour.
breastfeeding: Levels in milk are low, but use it only on a doctor's advice.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Do not drink during the course, as stomach bleeding becomes more likely.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
