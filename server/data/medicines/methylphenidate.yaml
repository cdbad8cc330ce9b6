name: Methylphenidate
ingredients: [methylphenidate]
route: oral
class: Stimulant for ADHD
category: mental_health
otherNames: [MPH]
brands:
  - Ritalin
  - Concerta
  - Medikinet
  - Equasym
  - Metadate
  - Methylin
  - Quillivant XR
  - Jornay PM
  - Aptensio XR
  - Xaggitin XL
  - Relexxii
  - QuilliChew ER
  - Cotempla XR-ODT
  - Daytrana
  - Ritalina
  - Adhansia XR
  - Delmosart
  - Inspiral
setId: cd2c1226-fa19-4734-b62d-89fea73dcb0d
boxedWarning: It has a high potential for misuse and addiction. High doses, snorting or injecting can be fatal, so store it securely and never pass it on.
uses: Improves concentration and reduces impulsiveness in ADHD, from age 6.
dosage: Slow-release tablets of the Concerta type start at 18 mg each morning, or 18 to 36 mg for adults, swallowed whole. Their limit is 54 mg a day for children and 72 mg for teenagers and adults, and teenagers must also stay within 2 mg per kg. Short-acting Ritalin and other brands have different doses, often with a lower limit.
doseFacts:
  - { label: Concerta start, value: 18 mg a day }
  - { label: Concerta child limit, value: 54 mg a day }
  - { label: Concerta adult limit, value: 72 mg a day }
interactions: Leave two weeks between it and any MAOI. Decongestants add to the rise in blood pressure, and warfarin, phenytoin and some antidepressants may need adjusting.
warnings: Poor appetite and sleep are common; pulse, blood pressure and a child's growth are checked. Chest pain, fainting, a seizure, hallucinations or a prolonged erection needs emergency care.
pregnancy: Human evidence is limited, and very high doses harmed rabbits. Discuss whether to continue.
breastfeeding: The label has no data on milk. If you feed, watch the baby's sleep and weight.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol can intensify its side effects.
cautionWith: [heart_disease, high_blood_pressure, epilepsy]
