name: Fluticasone with vilanterol
ingredients: [fluticasone, vilanterol]
route: inhaled
class: Steroid and long-acting bronchodilator
category: breathing
otherNames: []
brands: [Breo, Relvar, Breo Ellipta, Relvar Ellipta]
setId: 3a761487-c300-451a-8537-3196c00c11b5
uses: A once-daily preventer for COPD, and for asthma from age 5.
dosage: Take 1 inhalation a day, then rinse your mouth. COPD is treated with the 100/25 strength, and adult asthma with 100/25 or 200/25. Your child's prescriber chooses the strength for their age.
doseFacts:
  - { label: Dose, value: 1 inhalation }
  - { label: How often, value: Once a day }
interactions: Beta blockers can tighten the airways and undo its effect. Ketoconazole and ritonavir raise its levels, and water tablets can add to low potassium. Do not use it with salmeterol or formoterol.
warnings: It does not work fast enough for an attack, so carry a reliever. Report white patches in the mouth, a racing heart or signs of a chest infection. It must not be used by anyone severely allergic to milk protein.
pregnancy: Human data are scarce, while poorly controlled asthma is a known risk. Ask for a review and carry on meanwhile.
breastfeeding: It has not been measured in milk; other inhaled steroids appear only in low amounts.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease]
