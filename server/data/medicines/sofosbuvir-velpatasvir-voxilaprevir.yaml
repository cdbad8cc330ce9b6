name: Sofosbuvir, velpatasvir and voxilaprevir
ingredients: [sofosbuvir, velpatasvir, voxilaprevir]
route: oral
class: Hepatitis C antiviral
category: infections
otherNames: []
brands: [Vosevi]
setId: 17ffc094-8ca7-45d2-80d8-fd043bc9a221
boxedWarning: Past or present hepatitis B can reawaken and cause liver failure, so you are tested for it first.
uses: Cures hepatitis C after an earlier treatment has failed.
dosage: Take one tablet a day with food for 12 weeks.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Course, value: 12 weeks }
interactions: Rifampin must not be taken with it, and carbamazepine or St John's wort also defeats it. Amiodarone can slow the heart dangerously. Statins build up, and acid reducers lower it.
warnings: Yellow skin, a swelling belly, confusion or vomiting blood is an emergency. It is not for advanced cirrhosis.
pregnancy: Animal studies found no harm, but there are no human data.
breastfeeding: It is not known whether it enters human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease, diabetes]
