name: Ethinyl estradiol with norgestimate
ingredients: [ethinyl estradiol, norgestimate]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [ethinylestradiol with norgestimate]
brands:
  - Sprintec
  - Tri-Sprintec
  - Ortho Tri-Cyclen
  - Ortho-Cyclen
  - Estarylla
  - Mili
  - Tri-Lo-Marzia
  - TriNessa
  - Mono-Linyah
  - Cilest
  - Cilique
  - Lizinna
  - Tri-Lo-Sprintec
  - Tri-Estarylla
  - Tri-Lo-Estarylla
  - Tri-Mili
  - Tri-Lo-Mili
  - Tri-Linyah
  - Previfem
  - VyLibra
  - Tri-VyLibra
  - Nymyo
  - MonoNessa
setId: 90240210-0bca-4a55-99dc-19f2b40d8e3f
boxedWarning: Women over 35 who smoke must not take this pill, since smoking multiplies its risk of serious harm to the heart and blood vessels.
uses: Prevents pregnancy. Some brands are also prescribed for acne.
dosage: "Take one tablet at the same time every day: 21 active tablets, then 7 inactive ones, then the next pack. Packs with no inactive tablets have a week's break instead. Unless you begin on the first day of your period, use condoms for the first 7 days."
doseFacts:
  - { label: Dose, value: One tablet a day }
  - { label: Active tablets, value: 21 days }
  - { label: Inactive tablets, value: 7 days }
interactions: You need back-up contraception with rifampicin, St John's wort, several epilepsy medicines and some HIV medicines. It reduces lamotrigine levels, and can inflame the liver alongside certain hepatitis C treatments.
warnings: Seek emergency care for chest pain, breathlessness, a swollen calf or a sudden bad headache, and tell your surgeon about it well before an operation. It is not suitable with a history of clots or breast cancer, migraine with aura, liver disease or uncontrolled blood pressure.
pregnancy: It should not be continued in a confirmed pregnancy, so tell your prescriber. Early accidental use adds little or no risk of birth defects.
breastfeeding: Milk production can drop, most of all in the first weeks. The label suggests another method until weaning, and no new mother should start it before four weeks because of clots.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
