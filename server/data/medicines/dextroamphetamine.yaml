name: Dextroamphetamine
ingredients: [dextroamphetamine]
route: oral
class: Stimulant
category: mental_health
otherNames: [dexamfetamine, dexamphetamine]
brands: [Dexedrine, Zenzedi, Amfexa, ProCentra, DextroStat, Xelstrym]
setId: ec2d13f3-d14f-47e4-abe9-7763f95a8e94
boxedWarning: It can be misused and become addictive. Taking too much, or snorting or injecting it, can be fatal.
uses: Treats ADHD and narcolepsy.
dosage: For ADHD from age 6, tablets start at 5 mg once or twice a day, and more than 40 mg a day is rarely needed. Narcolepsy takes 5 to 60 mg a day. Take the first dose on waking and any others 4 to 6 hours apart. The patch is dosed differently.
doseFacts:
  - { label: 'ADHD start, age 6+', value: 5 mg }
  - { label: Each day, value: Once or twice }
interactions: It is dangerous within 14 days of an MAOI. Serotonin-raising antidepressants can cause serotonin syndrome with it, and it may counter blood pressure tablets.
warnings: It is avoided in serious heart disease. Seek urgent help for chest pain, collapse, paranoia or mania. It can reduce appetite, sleep and growth.
pregnancy: It harmed mice at high doses, and dependence in pregnancy is linked to early, small babies.
breastfeeding: It enters milk, and the label tells mothers not to breastfeed.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure]
