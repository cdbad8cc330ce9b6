name: Guaifenesin with pseudoephedrine
ingredients: [guaifenesin, pseudoephedrine]
route: oral
class: Expectorant with decongestant
category: allergy_and_colds
otherNames: []
brands: [Mucinex D]
setId: 915ca26a-d5d1-40f8-980d-415926e45656
isOverTheCounter: true
uses: Loosens phlegm and clears a blocked nose and sinuses.
dosage: From age 12, take 2 regular-strength tablets whole with water every 12 hours, and no more than 4 a day. Maximum-strength tablets hold double, so read your pack.
doseFacts:
  - { label: How often, value: Every 12 hours }
interactions: It must not be taken within two weeks of an MAO inhibitor. It works against blood pressure medicines, and other cold remedies may contain a decongestant too.
warnings: See a doctor if it makes you nervous, dizzy or sleepless, or if symptoms last a week or come with fever. Ask first if you have an enlarged prostate.
pregnancy: Decongestants are best avoided, particularly in the first three months.
breastfeeding: Pseudoephedrine can cut the milk supply.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_disease, high_blood_pressure, thyroid_disease, diabetes]
