name: Zileuton
ingredients: [zileuton]
route: oral
class: Leukotriene blocker for asthma
category: breathing
otherNames: []
brands: [Zyflo, Zyflo CR]
setId: 94313e24-9534-4b6c-b374-c436c4916303
uses: Prevents asthma symptoms from age twelve. It does not relieve an attack.
dosage: Take two 600 mg slow-release tablets twice a day, within an hour after the morning and evening meals. Swallow them whole.
doseFacts:
  - { label: Twice a day, value: 2 × 600 mg }
  - { label: Daily total, value: 2400 mg }
interactions: It roughly doubles theophylline levels, and strengthens warfarin and propranolol. Tizanidine should be avoided.
warnings: It can injure the liver, so tests are regular and active liver disease rules it out. Report jaundice, itching or pain under the right ribs, and any change in sleep, mood or behaviour.
pregnancy: Human data are lacking and animal studies showed some harm, so ask about better-known asthma treatments.
breastfeeding: It is not known whether it enters human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Heavy drinking increases the risk of liver injury.
cautionWith: [liver_disease]
