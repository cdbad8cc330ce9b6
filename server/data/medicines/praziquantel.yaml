name: Praziquantel
ingredients: [praziquantel]
route: oral
class: Medicine for parasitic flukes
category: infections
otherNames: []
brands: [Biltricide, Cysticide]
setId: 16f2b9c4-a260-4a31-bd52-e5945913246c
uses: Treats schistosomiasis (bilharzia) and liver flukes, from the age of one.
dosage: 'Treatment is three doses in a single day, 4 to 6 hours apart: each is 20 mg per kg for schistosomiasis or 25 mg per kg for liver flukes. Swallow the bitter tablets with water during a meal. For children under 6, crush them into soft food.'
doseFacts:
  - { label: 'Bilharzia, each dose', value: 20 mg/kg }
  - { label: 'Doses, one day only', value: Three }
  - { label: Hours apart, value: 4–6 h }
interactions: Rifampin and other strong enzyme inducers, such as carbamazepine and phenytoin, stop it working and must not be combined with it. Efavirenz also weakens it, while cimetidine and ketoconazole raise its level.
warnings: It must not be used when tapeworm cysts are in the eye, and cysts in the brain can cause seizures during treatment. Report palpitations or suddenly feeling much worse. Do not drive that day or the next.
pregnancy: Studies of treated pregnant women have not shown more birth defects or miscarriages.
breastfeeding: Only a small amount passes into milk.
pregnancyRisk: low
breastfeedingRisk: low
food: Grapefruit juice raises its level.
cautionWith: [epilepsy, liver_disease]
