name: Drospirenone with ethinyl estradiol
ingredients: [drospirenone, ethinyl estradiol]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [drospirenone with ethinylestradiol]
brands:
  - Yasmin
  - Yaz
  - Ocella
  - Nikki
  - Loryna
  - Syeda
  - Lucette
  - Eloine
  - Gianvi
  - Vestura
  - Zarah
  - Jasmiel
  - Lo-Zumandimine
  - Zumandimine
  - Yasminelle
setId: 57d1d945-9fc9-4e79-e063-6294a90a738a
boxedWarning: Women over 35 who smoke must not use it, because together they sharply raise the risk of heart attack, stroke and clots.
uses: Prevents pregnancy. Some versions also treat acne or severe premenstrual symptoms.
dosage: Take one tablet at the same time every day, in the pack's order. This label's pack has 21 active tablets followed by a week of inactive ones; others differ. The leaflet explains missed pills.
doseFacts:
  - { label: Each day, value: One tablet }
interactions: Rifampicin, St John's wort and several epilepsy medicines can stop it working. It can raise potassium with spironolactone, ACE inhibitors, sartans or daily anti-inflammatories. Some hepatitis C treatments are ruled out.
warnings: It must not be used with kidney, liver or adrenal disease, uncontrolled blood pressure, diabetes with complications or migraine with aura (any migraine over age 35), or after a clot, stroke, heart attack or breast cancer. Its clot risk may be higher than with some other pills. Leg swelling, chest pain, breathlessness or a sudden severe headache is an emergency. Tell your surgeon well before an operation.
pregnancy: There is no reason to continue it in pregnancy, so tell your prescriber. Studies found no extra defects after early exposure.
breastfeeding: It may lessen milk supply, and is not started in the first 4 weeks after birth because of clots.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, kidney_disease, cancer]
