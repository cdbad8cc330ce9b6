name: Ipratropium with albuterol
ingredients: [albuterol, ipratropium]
route: inhaled
class: Combination airway opener
category: breathing
otherNames: [ipratropium with salbutamol]
brands: [Combivent, Combivent Respimat, DuoNeb, Ipramol, Duolin]
setId: 9832312e-0310-4ab6-8501-afa976fc7eb2
uses: Eases breathing in COPD when one airway-opening medicine is not enough.
dosage: With the soft-mist inhaler, take one puff four times a day. Extra puffs are allowed up to a total of six in 24 hours. Nebuliser liquid has its own directions.
doseFacts:
  - { label: Inhaler dose, value: One puff }
  - { label: Each day, value: Four times }
  - { label: Daily limit, value: Six puffs }
interactions: Other anticholinergics, such as tiotropium, add to its side effects. Beta blockers work against it, and water tablets can lower potassium further.
warnings: Get emergency help for chest pain or if your breathing tightens after a puff. Keep the mist out of your eyes, and report eye pain, haloes or trouble passing urine.
pregnancy: Long experience with both ingredients has not shown a link to birth defects.
breastfeeding: It has not been measured in milk, though little enters the blood.
pregnancyRisk: low
breastfeedingRisk: unknown
cautionWith: [heart_disease]
