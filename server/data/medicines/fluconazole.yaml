name: Fluconazole
ingredients: [fluconazole]
route: oral
class: Azole antifungal
category: infections
otherNames: []
brands: [Diflucan, Canesten Thrush Oral Capsule, Azocan, Forcan, Zocon, Zoltec]
setId: 1c82929f-934b-4df4-b24f-1e5da090fd8a
uses: Treats thrush of the vagina, mouth or gullet, and serious fungal infections such as cryptococcal meningitis.
dosage: Vaginal thrush takes a single 150 mg dose. For mouth thrush, adults have 200 mg on the first day and then 100 mg daily for at least 2 weeks. Deeper infections need their own, longer courses.
doseFacts:
  - { label: Vaginal thrush, value: 150 mg once }
  - { label: 'Mouth, first day', value: 200 mg }
  - { label: 'Mouth, then daily', value: 100 mg }
interactions: It must not be taken with erythromycin, pimozide or quinidine. It strengthens warfarin, sulfonylureas, phenytoin, tacrolimus, some statins and some sedatives, and the effect lasts for days after a dose.
warnings: Rarely it injures the liver or upsets the heart's rhythm. Get urgent care for yellow skin, fainting, palpitations or a blistering rash.
pregnancy: Avoid it unless the infection is severe. Long high-dose courses have caused birth defects and even one dose may raise the risk of miscarriage, so ask about a cream or pessary.
breastfeeding: Levels in milk are low after a single dose, and it is often prescribed to nursing mothers. The label still advises caution.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [liver_disease, kidney_disease, heart_disease]
