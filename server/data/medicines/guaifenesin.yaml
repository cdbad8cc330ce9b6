name: Guaifenesin
ingredients: [guaifenesin]
route: oral
class: Expectorant for chesty coughs
category: allergy_and_colds
otherNames: [guaiphenesin, glyceryl guaiacolate]
brands:
  - Mucinex
  - Robitussin Chest Congestion
  - Robitussin Chesty Cough
  - Humibid
  - Robafen
  - Siltussin SA
  - Geri-Tussin
  - Diabetic Tussin EX
  - Bidex
setId: null
isOverTheCounter: true
uses: Thins phlegm so that a chesty cough clears it more easily.
dosage: Follow the pack, as syrups and slow-release tablets are taken at different intervals. Drink plenty of water, and ask a pharmacist before giving it to a young child.
interactions: It has no important interactions alone, but many cold remedies already contain it, so read their ingredients.
warnings: It can cause nausea. See a doctor if the cough lasts over a week, keeps coming back, or comes with fever, blood or breathlessness.
pregnancy: Evidence is thin, so ask before using it, particularly in the first three months.
breastfeeding: It has not been studied in milk. If you use it, choose a product without alcohol or a decongestant.
pregnancyRisk: unknown
breastfeedingRisk: unknown
