name: Linezolid
ingredients: [linezolid]
route: oral
class: Antibiotic for resistant infections
category: infections
otherNames: []
brands: [Zyvox, Lizolid, Zyvoxam]
setId: 3d630d3d-510d-43a4-8703-8b6234831564
uses: Treats pneumonia and serious skin infections, including those caused by MRSA and other resistant bacteria.
dosage: From age 12, the usual dose is 600 mg every 12 hours for 10 to 14 days, and up to 28 days for some infections. Younger children usually have 10 mg per kg every 8 hours.
doseFacts:
  - { label: Age 12 and over, value: 600 mg }
  - { label: Every, value: 12 h }
  - { label: Usual course, value: 10–14 days }
interactions: It acts like an MAOI and must not be taken within two weeks of one. Antidepressants, tramadol, pethidine and dextromethorphan can cause serotonin overload, and decongestants a surge in blood pressure. Diabetes medicines may cause lows.
warnings: Blood counts are checked weekly. Get urgent advice for bruising, changes in sight, tingling, repeated vomiting, or agitation with fever.
pregnancy: A small number of reports show no harm, but they are too few to be sure.
breastfeeding: It enters milk, so watch the baby for diarrhoea or vomiting.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Avoid large amounts of mature cheese, cured meat, soy sauce and yeast extract.
alcohol: Draught beer and red wine contain tyramine and can push blood pressure up.
cautionWith: [high_blood_pressure, diabetes, epilepsy, kidney_disease]
