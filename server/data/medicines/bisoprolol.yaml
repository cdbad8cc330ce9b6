name: Bisoprolol
ingredients: [bisoprolol]
route: oral
class: Beta blocker
category: heart
otherNames: [bisoprolol fumarate]
brands: [Zebeta, Cardicor, Concor, Emcor, Bicor, Corbis]
setId: df37d337-9978-0c31-e053-2a95a90a3258
uses: Lowers high blood pressure. It is also widely prescribed for heart failure, angina and a fast heart rate.
dosage: For blood pressure the usual start is 5 mg once a day, or 2.5 mg with lung, liver or kidney disease. It can be raised to 10 mg and then 20 mg. Heart failure is started lower than this.
doseFacts:
  - { label: Blood pressure start, value: 5 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 20 mg }
interactions: Verapamil, diltiazem, digoxin and rhythm medicines can make the pulse too slow. It should not be doubled with another beta blocker, and stopping clonidine needs special care.
warnings: Heart block, a very slow pulse or uncontrolled heart failure rules it out. Never stop it abruptly, which can trigger angina or a heart attack. Report wheeze, fainting or growing breathlessness. It may hide the signs of a hypo.
pregnancy: Beta blockers can slow a baby's growth and heart rate, so extra scans and newborn checks may be advised.
breastfeeding: Human data are sparse; small amounts were found in rat milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [asthma, diabetes]
