name: Posaconazole
ingredients: [posaconazole]
route: oral
class: Azole antifungal
category: infections
otherNames: []
brands: [Noxafil]
setId: e0e8023a-3c82-e455-a57b-ccc0206ad156
uses: Prevents invasive Aspergillus and Candida infections in people whose immunity is very low after chemotherapy or a stem cell transplant.
dosage: With the tablets, adults take 300 mg twice on the first day and then 300 mg once a day, swallowed whole. The liquid is dosed differently and cannot be swapped for them.
doseFacts:
  - { label: 'First day, twice', value: 300 mg }
  - { label: Then once a day, value: 300 mg }
interactions: It must not be taken with sirolimus, pimozide, quinidine, ergotamine, simvastatin, lovastatin or atorvastatin. It sharply raises tacrolimus, ciclosporin, midazolam, vincristine and venetoclax. Phenytoin, rifabutin and efavirenz weaken it.
warnings: Fainting or palpitations may mean a disturbed heart rhythm and needs emergency care. It can injure the liver, raise blood pressure and lower potassium, so tests are regular. Tell your team about heavy vomiting or diarrhoea, which can leave you unprotected.
pregnancy: It deformed the skeleton in animal studies, and human data are too few to reassure.
breastfeeding: It is found in rat milk and probably in human milk, with unknown effects.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [liver_disease, heart_disease]
