name: Pimavanserin
ingredients: [pimavanserin]
route: oral
class: Antipsychotic for Parkinson's disease
category: mental_health
otherNames: []
brands: [Nuplazid]
setId: 1e6bea44-57d6-4bac-9328-46e1ee59f83b
boxedWarning: Antipsychotics raise the risk of death in older people with dementia. It is approved for them only when Parkinson's disease causes the psychosis.
uses: Reduces the hallucinations and false beliefs that can come with Parkinson's disease.
dosage: Take 34 mg once a day. The capsule can be emptied onto yoghurt or apple sauce.
doseFacts:
  - { label: Adults, value: 34 mg }
  - { label: Taken, value: Once a day }
interactions: Avoid other medicines that prolong the QT interval, such as amiodarone, sotalol and moxifloxacin. Ketoconazole or clarithromycin means a lower dose, and rifampin or carbamazepine weakens it.
warnings: It can disturb heart rhythm, so fainting or palpitations need urgent care, as does a swollen tongue.
pregnancy: There are no data in pregnant women.
breastfeeding: It has not been studied in breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease]
