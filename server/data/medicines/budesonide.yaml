name: Budesonide inhaler
ingredients: [budesonide]
route: inhaled
class: Steroid preventer inhaler
category: breathing
otherNames: []
brands: [Pulmicort, Pulmicort Flexhaler, Pulmicort Turbohaler, Pulmicort Respules, Budelin, Budecort]
setId: 10f2ae5b-a6fb-4804-9111-0cd067c2b1b2
uses: Prevents asthma symptoms when used every day.
dosage: With the Flexhaler, adults usually start on 360 mcg twice a day, and at most take 720 mcg twice a day. Ages 6 to 17 start on 180 mcg twice a day. Rinse and spit after each dose.
doseFacts:
  - { label: Usual adult start, value: 360 mcg }
  - { label: 'Start, ages 6 to 17', value: 180 mcg }
  - { label: How often, value: Twice a day }
interactions: Ritonavir, ketoconazole, itraconazole and clarithromycin let more of the steroid build up in the body.
warnings: It cannot stop an attack; use your reliever for that. It may cause thrush in the mouth and slightly slow a child's growth. The Flexhaler is unsuitable with a severe milk protein allergy.
pregnancy: It is the best-studied inhaled steroid in pregnancy, with reassuring results. Keep using it.
breastfeeding: The baby receives about a hundredth of your dose or less.
pregnancyRisk: low
breastfeedingRisk: low
