name: Lenvatinib
ingredients: [lenvatinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Lenvima, Kisplyx]
setId: f4bedd21-efde-44c6-9d9c-b48b78d7ed1e
uses: Treats some cancers of the thyroid, liver, kidney and womb.
dosage: 'It is taken once a day: 24 mg for thyroid cancer, 8 or 12 mg by weight for liver cancer, and 18 or 20 mg in combinations.'
interactions: Other medicines that prolong the QT interval should be avoided.
warnings: Most people's blood pressure rises, so measure it often. Chest pain, weakness on one side, bleeding, confusion or severe belly pain is an emergency. It is paused around surgery.
pregnancy: It caused birth defects in animals.
breastfeeding: Breastfeeding has to end during treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [high_blood_pressure, heart_disease, heart_failure, liver_disease, kidney_disease, stroke]
