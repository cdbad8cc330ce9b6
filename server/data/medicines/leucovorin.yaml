name: Leucovorin
ingredients: [leucovorin]
route: oral
class: Active form of folate
category: cancer
otherNames: [folinic acid, calcium folinate]
brands: [Wellcovorin, Refolinon]
setId: 94669fc8-3c1c-4228-be27-09a1cd468c36
uses: Protects the body from methotrexate and similar medicines. By injection it is also paired with fluorouracil in chemotherapy.
dosage: 'The dose depends on why it is given and on blood tests. After methotrexate, timing is critical: it should begin within 24 hours, and no dose may be missed.'
interactions: It makes fluorouracil and capecitabine more toxic. It can make co-trimoxazole fail against Pneumocystis, and weaken phenytoin, phenobarbital and primidone.
warnings: Call your team at once if you vomit a dose. Ordinary folic acid is no substitute. Hives or trouble breathing is an emergency.
pregnancy: Occasional use has shown no harm, though the medicines it accompanies may be dangerous.
breastfeeding: There are no data, and the accompanying treatment usually decides.
pregnancyRisk: low
breastfeedingRisk: unknown
cautionWith: [epilepsy]
