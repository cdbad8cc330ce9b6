name: Timolol tablets
ingredients: [timolol]
route: oral
class: Beta blocker
category: heart
otherNames: [timolol, timolol maleate]
brands: [Blocadren, Betim]
setId: 57c62928-63d8-4505-9b9e-c085a3a12c95
uses: Lowers blood pressure, protects the heart after a heart attack and prevents migraine.
dosage: The usual start is 10 mg twice a day. For blood pressure most people need 20 to 40 mg a day, up to 60 mg; for migraine the daily limit is 30 mg.
doseFacts:
  - { label: 'Start, twice a day', value: 10 mg }
interactions: Verapamil, diltiazem and digoxin can cause heart block with it, and quinidine raises its level. Anti-inflammatory painkillers weaken it. It can hide the warning signs of low blood sugar.
warnings: Anyone who has ever had asthma, or has severe COPD, a slow pulse or uncontrolled heart failure, must not take it. Get help for wheeze, fainting or swelling. It has to be reduced gradually to protect the heart.
pregnancy: As with other beta blockers, the baby's growth and the newborn's pulse and blood sugar may be affected.
breastfeeding: It passes into milk, so ask about a better-studied alternative.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes]
