name: Aspirin with dipyridamole
ingredients: [aspirin, dipyridamole]
route: oral
class: Antiplatelet combination
category: blood
otherNames: []
brands: [Aggrenox, Asasantin]
setId: 92222dd3-7802-2a03-7d30-58cf192cc33e
uses: Lowers the chance of another stroke after a stroke or mini-stroke caused by a clot.
dosage: Swallow one capsule whole, morning and evening. Separate tablets of the two are not a substitute.
doseFacts:
  - { label: Dose, value: One capsule }
  - { label: How often, value: Twice a day }
interactions: Blood thinners, anti-inflammatories and SSRIs add to bleeding. Tell staff before a heart stress test, as it strengthens the medicines used.
warnings: Black stools, vomiting blood or a sudden severe headache is an emergency. Milder headaches are common in the first week. It is not for people allergic to aspirin or anti-inflammatories, those who have asthma with nasal polyps, or a child or teenager with a viral illness.
pregnancy: No clear link with birth defects is known, but it can add to bleeding at delivery.
breastfeeding: Both parts reach milk in small amounts; ask your prescriber.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Daily heavy drinking makes stomach bleeding likelier.
cautionWith: [stomach_ulcer, asthma, kidney_disease, liver_disease, heart_disease]
