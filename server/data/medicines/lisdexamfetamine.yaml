name: Lisdexamfetamine
ingredients: [lisdexamfetamine]
route: oral
class: Stimulant for ADHD
category: mental_health
otherNames: [lisdexamphetamine, LDX]
brands: [Vyvanse, Elvanse, Venvanse, Arynta]
setId: da3148af-f9b6-4725-adae-3595b4c7dc4b
boxedWarning: It is easily misused and can be addictive, and misuse can end in overdose and death. Keep it locked away and never share it.
uses: Treats ADHD from age 6, and moderate to severe binge eating disorder in adults.
dosage: Start with 30 mg each morning; later doses disturb sleep. It can be raised about weekly to at most 70 mg a day, with a lower limit in severe kidney disease.
doseFacts:
  - { label: Start, value: 30 mg }
  - { label: When, value: Each morning }
  - { label: Daily limit, value: 70 mg }
interactions: It must not be taken within two weeks of an MAOI, including linezolid. Other antidepressants and tramadol can cause serotonin overload, and sodium bicarbonate raises its level.
warnings: It raises pulse and blood pressure and is avoided in serious heart disease. Get urgent care for chest pain, fainting, hallucinations or discoloured fingers. It curbs appetite, so children's growth is tracked.
pregnancy: Amphetamines have been linked with early birth and low birth weight. Review the need for it with your prescriber.
breastfeeding: Amphetamine passes into milk, and the label advises against breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure, kidney_disease]
