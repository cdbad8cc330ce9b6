name: Lemborexant
ingredients: [lemborexant]
route: oral
class: Sleeping tablet
category: mental_health
otherNames: []
brands: [Dayvigo]
setId: 7074cb65-77b3-45d2-8e8d-da8dc0f70bfd
uses: Treats trouble getting to sleep, or waking in the night, in adults.
dosage: The dose is 5 mg as you go to bed, with 7 hours or more before you must be up. It may be raised to 10 mg. A recent meal slows it.
doseFacts:
  - { label: At bedtime, value: 5 mg }
  - { label: Nightly limit, value: 10 mg }
interactions: Avoid it with fluconazole, itraconazole, clarithromycin or verapamil, which make it build up, and with rifampin, carbamazepine or St John's wort, which stop it working.
warnings: You may be too drowsy to drive next morning. Doing things while not fully awake, or a worsening mood, needs a call to your prescriber that day. People with narcolepsy must not take it.
pregnancy: Its effect on human pregnancy has not been established.
breastfeeding: Small amounts enter milk, so look out for a drowsy baby.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Drinking worsens its effect on balance and memory.
cautionWith: [depression_or_anxiety, liver_disease]
