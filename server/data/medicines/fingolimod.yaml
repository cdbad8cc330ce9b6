name: Fingolimod
ingredients: [fingolimod]
route: oral
class: Multiple sclerosis medicine
category: immune_system
otherNames: []
brands: [Gilenya, Tascenso ODT]
setId: e1960f9b-f739-452c-b167-245551bf3690
uses: Reduces attacks in relapsing multiple sclerosis, from age 10.
dosage: People over 40 kg take 0.5 mg once a day. Your heart is monitored for at least 6 hours after the first dose. Ask your team before restarting after missed doses, as the monitoring may need repeating.
doseFacts:
  - { label: Over 40 kg, value: 0.5 mg }
  - { label: How often, value: Once a day }
interactions: It must not be combined with rhythm medicines such as amiodarone or sotalol. Beta blockers, diltiazem, verapamil and digoxin slow the pulse further. Avoid live vaccines until two months after finishing.
warnings: It is unsuitable soon after a heart attack, stroke or severe heart failure, and with a long QT interval or untreated heart block. Report fever, blurred sight, yellow skin, changing moles, or new weakness or confusion promptly. MS can rebound severely when it is stopped.
pregnancy: Registry data suggest more birth defects. Use contraception until two months after the last dose, and call your MS team at once if you conceive.
breastfeeding: It probably enters milk and could weaken a baby's immunity, so discuss feeding with your specialist.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [heart_disease, heart_failure, stroke, liver_disease, weak_immune_system, diabetes]
