name: Nebivolol
ingredients: [nebivolol]
route: oral
class: Beta blocker
category: heart
otherNames: []
brands: [Bystolic, Nebilet, Nebicard]
setId: 3e9e1048-b5ea-4d6a-9363-3ee0d059e088
uses: Lowers blood pressure by slowing the heart and relaxing blood vessels.
dosage: Most people start on 5 mg once a day, or 2.5 mg with severe kidney or moderate liver disease. The US label allows increases every 2 weeks, up to 40 mg.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: How often, value: Once a day }
interactions: Verapamil, diltiazem, digoxin and clonidine can make the pulse too slow. Fluoxetine, paroxetine and quinidine increase its level.
warnings: It must not be used with a very slow pulse, heart block, uncontrolled heart failure or severe liver disease. Sudden withdrawal can provoke chest pain or a heart attack. Tell your doctor about fainting, wheezing or worsening breathlessness; with diabetes, lows may be harder to notice.
pregnancy: Beta blockers in late pregnancy can give the newborn a slow pulse, low blood pressure or low sugar.
breastfeeding: It is not recommended, as it could slow a baby's heart; better-studied options exist.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, liver_disease, diabetes]
