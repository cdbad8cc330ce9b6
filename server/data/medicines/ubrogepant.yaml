name: Ubrogepant
ingredients: [ubrogepant]
route: oral
class: CGRP blocker for migraine
category: nerves
otherNames: []
brands: [Ubrelvy]
setId: fd9f9458-fd96-4688-be3f-f77b3d1af6ab
uses: Relieves a migraine attack in adults, with or without aura. It is not a preventive.
dosage: Take 50 or 100 mg, and a second dose after at least 2 hours if needed, up to 200 mg in 24 hours. With severe liver or kidney disease, each dose is 50 mg, and it is avoided in kidney failure.
doseFacts:
  - { label: Adults, value: 50 or 100 mg }
  - { label: Repeat after, value: 2 h }
  - { label: Limit in 24 hours, value: 200 mg }
interactions: Ketoconazole, itraconazole and clarithromycin must not be taken with it. Verapamil, fluconazole, ciprofloxacin and ciclosporin limit you to one low dose, and rifampin or phenytoin stops it working.
warnings: Swelling of the face or throat, even days later, needs emergency care. It can raise blood pressure and worsen Raynaud's.
pregnancy: Animal studies suggest possible harm and human data are lacking, so ask about better-known options.
breastfeeding: Very little appears to pass into milk, though babies have not been studied.
pregnancyRisk: caution
breastfeedingRisk: low
food: Grapefruit juice raises its level, so ask about a lower dose.
cautionWith: [kidney_disease, liver_disease, high_blood_pressure]
