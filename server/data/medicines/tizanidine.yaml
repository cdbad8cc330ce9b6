name: Tizanidine
ingredients: [tizanidine]
route: oral
class: Muscle relaxant
category: nerves
otherNames: [tizanidine hydrochloride]
brands: [Zanaflex, Sirdalud, Ontralfy]
setId: 01c0d3d3-2373-a1b7-822a-80a66291a248
uses: Loosens muscle stiffness and spasms in adults, such as those from multiple sclerosis or spinal injury.
dosage: Start with 2 mg every 6 to 8 hours as needed, up to three doses a day. It can be raised gradually to no more than 36 mg a day. Take it consistently with food or without.
doseFacts:
  - { label: Starting dose, value: 2 mg }
  - { label: Every, value: 6–8 h }
  - { label: Daily limit, value: 36 mg }
interactions: Ciprofloxacin and fluvoxamine must never be taken with it, as they cause extreme sleepiness and low blood pressure. Contraceptive pills, cimetidine, amiodarone and verapamil also raise its level. Opioids, sedatives and clonidine add to its effects.
warnings: It causes drowsiness and faintness, and sometimes hallucinations or liver injury. Stopping high doses abruptly can send blood pressure and pulse soaring.
pregnancy: Women have not been studied, and animal studies showed losses and poor growth at less than the human dose, so ask your prescriber.
breastfeeding: It enters animal milk, and its effect on a baby is unknown.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol raises its level and adds to the sedation.
cautionWith: [liver_disease, kidney_disease]
