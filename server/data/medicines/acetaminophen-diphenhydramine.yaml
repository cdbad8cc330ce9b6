name: Acetaminophen with diphenhydramine
ingredients: [acetaminophen, diphenhydramine]
route: oral
class: Painkiller with sleep aid
category: pain
otherNames: [paracetamol with diphenhydramine, acetaminophen PM]
brands: [Tylenol PM, Panadol Night, Panadol PM, Percogesic, Mapap PM, Unisom PM Pain, Legatrin PM, Goody's PM]
setId: 6df9a638-09dd-166f-e053-2991aa0a8dd0
isOverTheCounter: true
uses: For the occasional night when a headache or minor ache keeps you awake.
dosage: From age 12, take 2 caplets at bedtime and no more within 24 hours. It is not for younger children.
doseFacts:
  - { label: At bedtime, value: 2 caplets }
  - { label: Daily limit, value: 2 caplets }
interactions: Avoid anything else containing acetaminophen (paracetamol) or diphenhydramine. Sleeping tablets and tranquillisers add to the drowsiness.
warnings: Do not drive after taking it. An overdose can destroy the liver and needs emergency care. Ask first if you have glaucoma or trouble passing urine.
pregnancy: Both ingredients are used in pregnancy, but ask a midwife or pharmacist before you take them for sleep.
breastfeeding: Repeated doses may make the baby sleepy or reduce your milk.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Alcohol makes the sedation heavier and liver harm more likely.
cautionWith: [liver_disease]
