name: Levothyroxine
ingredients: [levothyroxine]
route: oral
class: Thyroid hormone
category: hormones
otherNames: [thyroxine, L-thyroxine, T4]
brands:
  - Synthroid
  - Levoxyl
  - Eltroxin
  - Unithroid
  - Euthyrox
  - Tirosint
  - Levo-T
  - Levothroid
  - Thyronorm
  - Oroxine
  - Eutroxsig
  - Eutirox
  - Thyrox
  - Puran T4
  - Thyquidity
  - Ermeza
setId: 6108759a-783e-42ca-b078-6a3cd84ce901
boxedWarning: It must not be used for losing weight. Normal doses do nothing for that, and larger ones can be life-threatening, especially with slimming stimulants.
uses: Replaces the hormone that an underactive or removed thyroid no longer makes.
dosage: Take it once a day with water, half an hour to an hour before breakfast. A full adult dose is about 1.6 mcg per kg, but older people and those with heart disease start lower. Blood tests guide changes every 4 to 6 weeks.
doseFacts:
  - { label: How often, value: Once a day }
  - { label: When, value: Before breakfast }
interactions: Leave four hours between it and iron, calcium, antacids or colestyramine. It strengthens warfarin, and oestrogen, rifampicin or some epilepsy medicines can raise the dose you need. Biotin distorts thyroid tests.
warnings: Palpitations, tremor, sweating or weight loss suggest too high a dose, which over time thins the bones. Chest pain needs emergency care. Any adrenal failure must be treated first.
pregnancy: Keep taking it, as your baby's development depends on it. Tell your doctor as soon as you are pregnant, because the dose usually has to go up.
breastfeeding: No harm to babies has been reported, and good thyroid levels help milk supply.
pregnancyRisk: low
breastfeedingRisk: low
food: Soya, walnuts, high-fibre food and grapefruit juice can reduce or delay its absorption.
cautionWith: [heart_disease]
