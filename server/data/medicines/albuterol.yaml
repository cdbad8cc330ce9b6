name: Albuterol
ingredients: [albuterol]
route: inhaled
class: Quick-relief inhaler
category: breathing
otherNames: [salbutamol, albuterol sulfate, blue inhaler]
brands:
  - Ventolin
  - ProAir
  - Proventil
  - Salamol
  - Airomir
  - AccuNeb
  - Ventolin Evohaler
  - ProAir RespiClick
  - Asthalin
  - Asmol
  - Aerolin
  - Salbulin
  - VoSpire
setId: d617e361-5c03-45ac-9bbe-0fa418edb19f
uses: Opens the airways within minutes to relieve wheeze and breathlessness, and prevents symptoms brought on by exercise.
dosage: From age 4, take 2 puffs every 4 to 6 hours when needed, or 2 puffs 15 to 30 minutes before exercise. Shake the inhaler first. In an attack, follow your action plan.
doseFacts:
  - { label: Age 4 and over, value: 2 puffs }
  - { label: 'When needed, every', value: 4–6 h }
interactions: Beta blockers can cancel its effect and tighten the airways. Water tablets add to a fall in potassium, and MAOI or tricyclic antidepressants add to its effect on the heart.
warnings: Needing it more than usual means your asthma is worsening and should be reviewed soon. Call an ambulance if it does not help or your breathing gets worse straight after. Shakiness and a fast pulse are common.
pregnancy: 'The usual reliever in pregnancy, so keep it with you: poorly controlled asthma harms the baby. The label is more cautious, noting reports of birth defects that have not been shown to be due to it.'
breastfeeding: Blood levels after inhaling are very low, and it is routinely used while breastfeeding. The label is more cautious and suggests choosing between the inhaler and breastfeeding; ask your prescriber, and keep using it when you need it.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease]
