name: Trimethoprim
ingredients: [trimethoprim]
route: oral
class: Antibiotic for urine infections
category: infections
otherNames: [TMP]
brands: [Primsol, Proloprim, Trimpex, Monotrim, Alprim, Triprim]
setId: 249e938d-f181-47c4-a082-372d65462f33
uses: Treats uncomplicated urinary tract infections.
dosage: The US label gives adults 100 mg every 12 hours, or 200 mg once a day, for 10 days. Shorter courses at a higher dose are usual in the UK, so follow your prescription. Weak kidneys need less.
doseFacts:
  - { label: Adults, value: 100 mg }
  - { label: Every, value: 12 h }
interactions: With methotrexate it can cause fatal bone marrow failure. ACE inhibitors, angiotensin blockers and spironolactone can push potassium too high with it. It raises phenytoin, digoxin and dofetilide levels.
warnings: A sore throat, fever, pallor or purple spots may signal a blood problem and needs a prompt test. Get urgent care for a severe rash or heavy diarrhoea. It is not for people with anaemia from lack of folate.
pregnancy: It interferes with folate, so another antibiotic is normally chosen, above all in the first three months.
breastfeeding: It enters milk, and the label advises caution because it may interfere with the baby's folate. A short course is not known to be harmful.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [kidney_disease]
