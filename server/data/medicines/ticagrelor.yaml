name: Ticagrelor
ingredients: [ticagrelor]
route: oral
class: Antiplatelet medicine
category: blood
otherNames: []
brands: [Brilinta, Brilique, Axcer]
setId: 2f73a4db-2c7f-4e42-a914-87aedc2780fb
boxedWarning: It can cause serious or fatal bleeding, and must not be used during active bleeding, after a bleed in the brain or just before urgent bypass surgery. Stopping it raises the risk of heart attack and stroke.
uses: Prevents heart attacks, strokes and stent clots in people with coronary disease, and is used briefly after a minor stroke.
dosage: After a heart attack, a first dose of 180 mg is followed by 90 mg twice a day for a year, then 60 mg twice a day. It is usually paired with 75 to 100 mg of aspirin daily, and no more.
doseFacts:
  - { label: First year, value: 90 mg }
  - { label: After a year, value: 60 mg }
  - { label: How often, value: Twice a day }
interactions: Avoid clarithromycin, ketoconazole and ritonavir, which raise its level, and rifampin, phenytoin and carbamazepine, which lower it. Blood thinners and anti-inflammatories add to bleeding. It raises simvastatin and digoxin levels.
warnings: Black stools, a head injury or bleeding that will not stop needs emergency care. Mild breathlessness is common but should be checked, as should faintness or pauses in breathing during sleep. Let your heart doctor decide about any break for surgery.
pregnancy: The few case reports show no harm, though high doses affected animals. Contact your heart team without stopping it.
breastfeeding: It is likely to enter milk, and the label does not recommend breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [stomach_ulcer, liver_disease]
