name: Tranexamic acid
ingredients: [tranexamic acid]
route: oral
class: Medicine that reduces bleeding
category: blood
otherNames: [TXA]
brands: [Lysteda, Cyklokapron, Evana, Trapic, Transamin]
setId: 3f07e93b-3568-487e-894f-8f90e5a0960a
uses: Lightens heavy periods. Hospitals also give it by injection for serious bleeding, including after childbirth.
dosage: With the US tablets, take 1300 mg three times a day for no more than 5 days of each period, swallowed whole. Tablets elsewhere differ in strength and dose, and kidney disease needs less.
doseFacts:
  - { label: Three times a day, value: 1300 mg }
  - { label: 'Each period, at most', value: 5 days }
interactions: The label rules out using it with combined hormonal contraceptives, because both raise the risk of clots. Clotting factor concentrates and tretinoin capsules add to that risk too.
warnings: Do not take it if you have had a clot or are prone to them. Leg swelling, chest pain, breathlessness or any change in vision needs emergency care.
pregnancy: The tablets are not meant for use in pregnancy, though animal studies found no harm. Any bleeding while pregnant needs checking straight away.
breastfeeding: Milk contains only about a hundredth of the level in your blood.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [blood_clots, stroke, kidney_disease]
