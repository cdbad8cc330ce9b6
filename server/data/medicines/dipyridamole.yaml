name: Dipyridamole
ingredients: [dipyridamole]
route: oral
class: Antiplatelet medicine
category: blood
otherNames: []
brands: [Persantine, Persantin, Attia]
setId: 004bada0-dbf7-4a94-8792-6833d7eeda2b
uses: Added to warfarin to prevent clots on a replacement heart valve. In the UK it is also used after a stroke.
dosage: After valve surgery, the dose of ordinary tablets is 75 to 100 mg four times a day. Slow-release capsules follow another schedule.
doseFacts:
  - { label: After valve surgery, value: 75–100 mg }
  - { label: Taken, value: Four times a day }
interactions: It magnifies adenosine and regadenoson, so mention it well before a heart stress test. It can weaken treatment for myasthenia gravis.
warnings: It widens blood vessels, causing headache and dizziness, and can worsen angina. Chest pain or bleeding that will not stop is an emergency.
pregnancy: Animal studies showed no harm, but good human studies are missing.
breastfeeding: Some enters milk, with unknown effect.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, liver_disease]
