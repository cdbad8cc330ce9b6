name: Chlorpheniramine
ingredients: [chlorpheniramine]
route: oral
class: Drowsy antihistamine
category: allergy_and_colds
otherNames: [chlorphenamine, chlorpheniramine maleate, CPM]
brands: [Piriton, Chlor-Trimeton, Aller-Chlor, ChlorTabs, Cloro-Trimeton, Wal-Finate, Pharbechlor]
setId: 01a1a91e-04ba-4526-8946-10483932b30c
isOverTheCounter: true
uses: Relieves the sneezing, runny nose and itchy eyes or throat of allergies.
dosage: From age 12, take one 4 mg tablet every 4 to 6 hours, up to 6 tablets in 24 hours. Ask a doctor about younger children.
doseFacts:
  - { label: Age 12 and over, value: 4 mg }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 24 mg }
interactions: Sleeping tablets and tranquillisers add to the drowsiness, and MAOIs intensify its drying effects.
warnings: It can make driving unsafe. Ask first if you have glaucoma, an enlarged prostate, emphysema or chronic bronchitis.
pregnancy: It has long been used in pregnancy without evidence of harm, but the label tells you to ask a health professional beforehand.
breastfeeding: Regular doses may make the baby sleepy or lower your supply; a non-drowsy kind is preferred.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Avoid alcohol, which deepens the sedation.
cautionWith: [copd]
