name: Pseudoephedrine
ingredients: [pseudoephedrine]
route: oral
class: Decongestant
category: allergy_and_colds
otherNames: [pseudoephedrine hydrochloride]
brands: [Sudafed, SudoGest, Nexafed, Zephrex-D, Galpseud, Wal-Phed, Suphedrine]
setId: cbdac7ad-3904-4a85-91a9-863f6f06503d
isOverTheCounter: true
uses: Clears a blocked nose and sinus pressure from colds and hay fever.
dosage: From age 12, take two 30 mg tablets every 4 to 6 hours, and no more than 8 tablets in 24 hours. Children aged 6 to 11 take one, up to 4 in a day, and younger children none. Stronger and slow-release tablets have different limits.
doseFacts:
  - { label: Age 12 and over, value: 2 × 30 mg }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 8 × 30 mg }
interactions: Do not take it with an MAOI or for 2 weeks after one, as blood pressure can soar. It works against blood pressure medicines and adds to other decongestants and stimulants.
warnings: Check first if you have heart disease, high blood pressure, diabetes, thyroid or prostate trouble. Stop if you feel jittery or cannot sleep, and see a doctor after 7 days or with a fever. A sudden severe headache or confusion is an emergency.
pregnancy: It is best avoided, especially in the first three months, because it narrows blood vessels. Try saline instead.
breastfeeding: Even one dose can reduce your milk supply, and it may make the baby irritable.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [high_blood_pressure, heart_disease, thyroid_disease, diabetes]
