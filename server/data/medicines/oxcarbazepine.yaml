name: Oxcarbazepine
ingredients: [oxcarbazepine]
route: oral
class: Epilepsy medicine
category: nerves
otherNames: []
brands: [Trileptal, Oxtellar XR, Oxetol]
setId: e23d8a74-b47b-462a-b09c-90bdd58a032e
uses: Controls focal (partial) seizures in adults and children, alone or with other epilepsy medicines.
dosage: Adults start on 600 mg a day, split into two doses, and build up to about 1,200 mg a day; some who take it alone need 2,400 mg. Children usually start on 8 to 10 mg per kg a day, also in two doses.
doseFacts:
  - { label: 'Adult start, daily', value: 600 mg }
  - { label: Usual daily total, value: '1,200 mg' }
interactions: It can make hormonal contraception fail. It raises phenytoin levels, while carbamazepine, phenobarbital, phenytoin and rifampin lower its own. Water tablets add to the risk of low sodium.
warnings: A rash, mouth sores, fever or facial swelling needs urgent care, especially if carbamazepine ever caused a reaction. Headache, nausea and confusion can mean low sodium, and any suicidal thoughts need help at once. Stopping suddenly can trigger seizures. If you have Asian ancestry, ask about a gene test for severe rashes.
pregnancy: Limited studies have not shown more birth defects, but it is closely related to a medicine that causes them. Its level falls in pregnancy, so keep taking it and see your specialist early.
breastfeeding: It passes into milk with unknown effects. Watch for a sleepy baby or poor weight gain.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol adds to the drowsiness and unsteadiness.
cautionWith: [kidney_disease, depression_or_anxiety]
