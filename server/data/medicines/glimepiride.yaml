name: Glimepiride
ingredients: [glimepiride]
route: oral
class: Sulfonylurea for blood sugar
category: diabetes
otherNames: []
brands: [Amaryl, Glimy, Glimisave, Zoryl]
setId: 9e863f84-d6f2-4d61-8250-774569e84353
uses: Helps adults with type 2 diabetes make more of their own insulin.
dosage: Start with 1 or 2 mg once a day with your first main meal; older people and those with kidney disease start on 1 mg. It is raised no faster than every 1 to 2 weeks, to at most 8 mg.
doseFacts:
  - { label: Usual start, value: 1–2 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 8 mg }
interactions: Oral miconazole, fluconazole, clarithromycin, co-trimoxazole and insulin can cause severe lows. Steroids and rifampicin weaken it, and beta blockers mask the warning signs.
warnings: Low blood sugar is the main danger, especially after a missed meal, so carry glucose and get emergency help if it does not lift. Avoid it with a sulfonamide allergy. It can cause anaemia in people with G6PD deficiency.
pregnancy: It crosses the placenta and can give a newborn low blood sugar. Your team will want to change it well before the birth.
breastfeeding: Watch a breastfed baby for jitteriness, unusual sleepiness or poor feeding, which can signal low sugar.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking makes lows more likely and harder to notice.
cautionWith: [kidney_disease, liver_disease]
