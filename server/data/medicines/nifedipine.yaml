name: Nifedipine
ingredients: [nifedipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands:
  - Procardia
  - Adalat
  - Procardia XL
  - Adalat CC
  - Adalat LA
  - Coracten
  - Nifedical XL
  - Afeditab CR
  - Adipine
  - Nicardia
  - Depin
  - Adefin
  - Nifediac CC
setId: d9a501be-8523-3924-e053-2995a90a8569
uses: Lowers high blood pressure, including in pregnancy. Some brands also prevent angina.
dosage: Once-daily slow-release tablets start at 30 mg, swallowed whole, and for some brands on an empty stomach. Most people need 30 to 60 mg a day, and this label's limit is 90 mg. Twice-daily forms and quick-acting capsules have different doses, so keep to the brand prescribed.
doseFacts:
  - { label: Once-daily tablets, value: 30–60 mg }
  - { label: Daily limit, value: 90 mg }
interactions: Rifampicin, phenytoin, carbamazepine and St John's wort stop it working. Clarithromycin, azole antifungals and ritonavir raise its level, and beta blockers or magnesium injections can drop pressure further.
warnings: Headache, flushing and swollen ankles are common. Fainting or new chest pain, especially after starting or increasing it, needs emergency care.
pregnancy: It is a routine choice for blood pressure in pregnancy, although the label notes harm to animals.
breastfeeding: Small amounts enter milk. The US label advises against nursing, but maternity guidelines widely accept it.
pregnancyRisk: low
breastfeedingRisk: low
food: Avoid grapefruit and its juice.
cautionWith: [liver_disease, heart_failure]
