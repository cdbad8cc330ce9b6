name: Rivaroxaban
ingredients: [rivaroxaban]
route: oral
class: Blood thinner
category: blood
otherNames: []
brands: [Xarelto]
setId: 10db92f9-2300-4a80-836b-673e1ae91610
boxedWarning: Stopping it early raises the risk of a stroke or clot. An epidural or spinal puncture while taking it can cause bleeding around the spine and lasting paralysis.
uses: Prevents strokes in atrial fibrillation, and treats and prevents clots in the legs and lungs. A low dose with aspirin protects people with narrowed arteries.
dosage: For atrial fibrillation, take 20 mg with the evening meal, or 15 mg if your kidneys are weak. A new clot is treated with 15 mg twice a day for 21 days, then 20 mg once a day. After a hip or knee replacement the dose is 10 mg once a day.
doseFacts:
  - { label: Atrial fibrillation, value: 20 mg a day }
  - { label: After joint surgery, value: 10 mg a day }
interactions: Aspirin, clopidogrel, anti-inflammatory painkillers, SSRIs and other blood thinners increase bleeding. Avoid ketoconazole and ritonavir, which raise its level, and rifampin, carbamazepine, phenytoin and St John's wort, which lower it.
warnings: Go to hospital for a head injury, black stools, vomiting blood, bleeding that does not stop, or back pain with numb or weak legs. Tell anyone planning a procedure. It is unsuitable with active bleeding, a mechanical heart valve, antiphospholipid syndrome or significant liver disease.
pregnancy: It may cause bleeding in you or the baby, and heparin injections are normally used instead. Call your prescriber the same day, and do not leave a gap in treatment.
breastfeeding: It has been found in milk, and there is too little information on babies; ask which blood thinner suits.
pregnancyRisk: caution
breastfeedingRisk: caution
food: The 15 mg and 20 mg tablets must be taken with food to be fully absorbed.
cautionWith: [kidney_disease, liver_disease, stomach_ulcer]
