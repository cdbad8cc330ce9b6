name: Amphetamine
ingredients: [amphetamine]
route: oral
class: Stimulant
category: mental_health
otherNames: [amfetamine, amphetamine sulfate]
brands: [Evekeo, Adzenys XR-ODT, Dyanavel XR, Benzedrine]
setId: 20735c2e-6304-425f-a4e4-584f6f90d6a0
boxedWarning: It is easily misused and can be addictive. High doses, snorting or injecting it can kill.
uses: Treats ADHD and the daytime sleepiness of narcolepsy.
dosage: For ADHD from age 6, plain tablets start at 5 mg once or twice a day and rise by 5 mg a week. Narcolepsy takes 5 to 60 mg a day in divided doses. Take the first on waking and none late in the evening.
doseFacts:
  - { label: 'ADHD start, age 6+', value: 5 mg }
  - { label: Each day, value: Once or twice }
interactions: Within 14 days of an MAOI it can cause a blood pressure crisis. Antidepressants and other serotonin-raising medicines risk serotonin syndrome, and sodium bicarbonate strengthens it.
warnings: Chest pain, fainting, hallucinations or mania need urgent care. It can slow a child's growth and raises blood pressure, dangerously so in anyone who has had a phaeochromocytoma. Keep it locked up and never share it.
pregnancy: Babies of mothers dependent on amphetamines are more often early or small. Review it with your prescriber.
breastfeeding: It passes into milk, and the label advises against breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure]
