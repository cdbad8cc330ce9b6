name: Suvorexant
ingredients: [suvorexant]
route: oral
class: Sleeping tablet
category: mental_health
otherNames: []
brands: [Belsomra]
setId: e5b72731-1acb-45b7-9c13-290ad12d3951
uses: Helps adults with insomnia fall asleep and stay asleep.
dosage: Take 10 mg in the 30 minutes before bed, only when you have 7 hours to sleep. The most in one night is 20 mg.
doseFacts:
  - { label: At bedtime, value: 10 mg }
  - { label: Nightly limit, value: 20 mg }
interactions: Clarithromycin, ketoconazole and ritonavir are not advised with it, and diltiazem or verapamil calls for a lower dose. Other sedatives deepen its effect.
warnings: Driving can be impaired the next day. Tell your prescriber at once about sleepwalking, darker mood or suicidal thoughts. It can cause brief paralysis on waking, and is ruled out in narcolepsy.
pregnancy: Too few pregnancies have been reported to judge its safety.
breastfeeding: There is little experience. Watch the baby for unusual sleepiness.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol adds to the clumsiness and drowsiness, so do not combine them.
cautionWith: [depression_or_anxiety, copd, liver_disease]
