name: Pindolol
ingredients: [pindolol]
route: oral
class: Beta blocker
category: heart
otherNames: []
brands: [Visken]
setId: 0daed7b3-6017-4611-8c3a-2f390470f8bc
uses: Lowers high blood pressure, alone or with a water tablet.
dosage: Adults start on 5 mg twice a day. If needed, the daily total goes up by 10 mg every 3 to 4 weeks, to at most 60 mg.
doseFacts:
  - { label: 'Start, twice a day', value: 5 mg }
  - { label: Daily limit, value: 60 mg }
interactions: It raises thioridazine to dangerous levels. Verapamil, diltiazem and digoxin can slow the heart too much with it, and it hides the signs of low blood sugar from insulin.
warnings: It must not be used with asthma, a very slow pulse, heart block or uncontrolled heart failure. Wheezing, fainting or new swelling needs prompt care. Stopping suddenly can bring on angina or a heart attack.
pregnancy: Beta blockers can slow the baby's growth and lower a newborn's pulse and blood sugar, so extra checks may be needed.
breastfeeding: It is passed into milk, and a better-studied beta blocker is usually preferred.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes]
