name: Alprazolam
ingredients: [alprazolam]
route: oral
class: Benzodiazepine sedative
category: mental_health
otherNames: []
brands: [Xanax, Xanax XR, Niravam, Alprax, Tafil, Kalma, Restyl, Alplax, Trankimazin]
setId: bb5cf72e-3a41-41a8-9a38-80f974eca33f
boxedWarning: With opioids it can cause coma and death. It can be misused and is addictive, and stopping suddenly can cause life-threatening withdrawal, including fits.
uses: Gives short-term relief of anxiety and treats panic disorder in adults.
dosage: For anxiety, plain tablets (not the once-daily XR) start at 0.25 to 0.5 mg three times a day, with a limit of 4 mg a day. Panic disorder starts at 0.5 mg three times a day. Older people and those with liver disease begin lower.
doseFacts:
  - { label: Anxiety start, value: 0.25–0.5 mg }
  - { label: Each day, value: Three times }
interactions: Opioids, sleeping tablets and other sedatives can slow breathing with it. It must not be taken with ketoconazole, itraconazole or clarithromycin, and ritonavir calls for a lower dose.
warnings: Do not drive until you know how it affects you. Come off it only by a gradual plan from your prescriber. Extreme sleepiness or slow breathing is an emergency.
pregnancy: No clear link to birth defects has been found, but use late in pregnancy can leave a newborn floppy or in withdrawal.
breastfeeding: Not advised, because babies can become sleepy and feed poorly.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol can turn its sedation into dangerously slow breathing.
cautionWith: [copd, liver_disease]
