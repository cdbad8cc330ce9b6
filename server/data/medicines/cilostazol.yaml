name: Cilostazol
ingredients: [cilostazol]
route: oral
class: Leg circulation medicine
category: blood
otherNames: []
brands: [Pletal]
setId: 15478d90-312f-014e-e063-6294a90ae838
boxedWarning: It must not be taken by anyone with heart failure, however mild. Similar medicines shortened such patients' lives.
uses: Helps people with narrowed leg arteries walk further before pain starts.
dosage: Take 100 mg twice a day, or 50 mg twice a day with certain other medicines. It can take 12 weeks to help.
doseFacts:
  - { label: Usual dose, value: 100 mg }
  - { label: How often, value: Twice a day }
interactions: Omeprazole, diltiazem, erythromycin and azole antifungals raise its level, so the dose is halved. Aspirin and blood thinners add to bleeding.
warnings: Headache and palpitations are common. Chest pain or new breathlessness needs urgent care; report bruising or fever too.
pregnancy: It has not been studied in pregnant women.
breastfeeding: It may enter milk, and is generally avoided while breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Take it half an hour before or two hours after breakfast and dinner. Avoid grapefruit juice.
cautionWith: [heart_failure, heart_disease]
