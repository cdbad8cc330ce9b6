name: Acetazolamide
ingredients: [acetazolamide]
route: oral
class: Carbonic anhydrase inhibitor
category: eyes_and_ears
otherNames: []
brands: [Diamox, Diamox Sequels, Eytazox]
setId: 4813b9dd-5f58-44bb-ad64-cdb331828080
uses: Lowers eye pressure in glaucoma and prevents or eases altitude sickness. It is sometimes added for epilepsy or fluid retention.
dosage: For long-term glaucoma, 250 mg to 1 g a day, split up when above 250 mg. For altitude sickness the label gives 500 to 1000 mg a day in divided doses, begun 24 to 48 hours before the climb.
doseFacts:
  - { label: 'Glaucoma, daily', value: 250 mg–1 g }
interactions: High-dose aspirin with it has caused coma and death. It can raise phenytoin levels and lower those of primidone and lithium.
warnings: 'It is related to sulfa medicines and can, rarely, cause severe skin, blood or liver reactions: get urgent care for a rash, fever or unusual bruising. Tingling and drowsiness are common. It is unsuitable with low sodium or potassium, cirrhosis, serious kidney disease or failing adrenal glands.'
pregnancy: It caused limb defects in animals, so it is used only when the need is clear.
breastfeeding: The label warns of possible serious effects in the baby; weigh this with your doctor.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
