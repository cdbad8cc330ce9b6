name: Estradiol with norethindrone
ingredients: [estradiol, norethindrone]
route: oral
class: Combined hormone replacement
category: womens_health
otherNames: []
brands: [Activella, Kliovance, Kliofem, Mimvey, Elleste Duet, Activelle, Lopreeza]
setId: 966ac064-9eb7-4d15-b271-a7880ed1e79a
boxedWarning: Combined hormone therapy has been linked with clots, stroke, heart attack, breast cancer and, after 65, dementia. It is not a way to prevent heart disease or dementia.
uses: Relieves hot flushes and vaginal dryness, and protects bone, after the menopause in women who have a womb. It is not a contraceptive.
dosage: Take one tablet a day, of 0.5/0.1 mg or 1/0.5 mg, at the lowest strength that helps. Other brands differ.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Carbamazepine, rifampin and St John's wort weaken it. It opposes breast cancer hormone treatment, and can raise the need for thyroid hormone.
warnings: A swollen leg, chest pain or sudden weakness or loss of sight is an emergency. Report a breast lump or unexpected bleeding. A past clot, stroke, heart attack or hormone-sensitive cancer rules it out. So do liver disease, a tendency to clot and vaginal bleeding of unknown cause.
pregnancy: It has no use in pregnancy, though accidental early doses have not been linked with defects.
breastfeeding: The hormones can reduce the milk supply.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, cancer, liver_disease, migraine, high_blood_pressure]
