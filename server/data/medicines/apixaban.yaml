name: Apixaban
ingredients: [apixaban]
route: oral
class: Blood thinner
category: blood
otherNames: []
brands: [Eliquis]
setId: a454cd24-0c6d-46e8-b1e4-197388606175
boxedWarning: Stopping early raises the risk of a stroke or clot. An epidural or spinal puncture while on it can cause bleeding around the spine and lasting paralysis.
uses: Prevents strokes in atrial fibrillation, and treats or prevents clots in the legs and lungs.
dosage: For atrial fibrillation most adults take 5 mg twice a day; some take 2.5 mg because of age, weight and kidney function. A new clot is treated with 10 mg twice a day for 7 days, then 5 mg twice a day.
doseFacts:
  - { label: Atrial fibrillation, value: 5 mg }
  - { label: How often, value: Twice a day }
interactions: Aspirin, anti-inflammatories, other thinners and SSRI antidepressants add to bleeding. Ketoconazole, itraconazole and ritonavir raise its level. Rifampicin, carbamazepine, phenytoin and St John's wort weaken its protection.
warnings: Get emergency care for bleeding that will not stop, black stools, a sudden severe headache or any blow to the head. Tell dentists and surgeons beforehand. It is unsuitable with active bleeding, a mechanical heart valve or triple-positive antiphospholipid syndrome.
pregnancy: It may cause bleeding in pregnancy and at birth, and is usually swapped for heparin injections. Call your prescriber promptly, and do not just stop.
breastfeeding: Not advised, since it is likely to pass into milk.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [stomach_ulcer, liver_disease, kidney_disease]
