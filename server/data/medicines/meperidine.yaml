name: Meperidine
ingredients: [meperidine]
route: oral
class: Opioid pain reliever
category: pain
otherNames: [pethidine]
brands: [Demerol, Meperitab]
setId: 15bc51a8-1e24-4d33-9a2f-05a41c29acf0
boxedWarning: It can cause addiction, overdose and fatally slow breathing, particularly with sedatives, alcohol, a mismeasured liquid dose or if a child swallows it. Taking it within two weeks of an MAOI can kill. Long use in pregnancy causes newborn withdrawal.
uses: Gives short-term relief of severe pain. It is not for long-lasting pain.
dosage: Adults take 50 to 150 mg every 3 to 4 hours if needed, using the least that works. If 600 mg a day is not enough, another painkiller is needed. Measure the liquid with an oral syringe.
doseFacts:
  - { label: Adult dose, value: 50–150 mg }
  - { label: Daily limit, value: 600 mg }
interactions: MAOIs and linezolid are ruled out, and other antidepressants can cause serotonin overload. Benzodiazepines and gabapentin slow breathing further, and ritonavir or phenytoin can increase its toxic by-product.
warnings: A by-product builds up with repeated doses or weak kidneys and causes tremor and seizures. For twitching, shallow breathing or being hard to rouse, call an ambulance. Severe asthma or a blocked bowel rules it out.
pregnancy: Given in labour it can slow the newborn's breathing, and prolonged use causes withdrawal.
breastfeeding: It lingers in babies and can make them very sleepy, so other painkillers are preferred.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Any alcohol adds to the risk of a fatal overdose.
cautionWith: [asthma, copd, kidney_disease, liver_disease, epilepsy]
