name: Metronidazole vaginal gel
ingredients: [metronidazole]
route: vaginal
class: Vaginal antibiotic
category: womens_health
otherNames: []
brands: [MetroGel-Vaginal, Vandazole, Zidoval, Nuvessa]
setId: 27d71471-8f89-4a1e-8c55-020a58961454
uses: Treats bacterial vaginosis.
dosage: Insert one full applicator into the vagina at bedtime for 5 days. A stronger single-dose gel also exists, so check your pack.
doseFacts:
  - { label: At bedtime, value: One applicator }
  - { label: Course, value: 5 days }
interactions: A small amount is absorbed, so it should not be used within two weeks of disulfiram, and warfarin or lithium may need checking.
warnings: Thrush can follow treatment. Report numbness, tingling or a rash, and avoid vaginal sex until the course is over.
pregnancy: Decades of data have not established a risk of birth defects or miscarriage.
breastfeeding: Some may reach milk, though much less than with tablets. Ask whether to keep feeding during the course.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: The label advises no alcohol during treatment or for three days after.
