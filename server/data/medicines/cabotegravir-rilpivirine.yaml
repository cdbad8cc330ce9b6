name: Cabotegravir with rilpivirine
ingredients: [cabotegravir, rilpivirine]
route: injection
class: Long-acting HIV treatment
category: infections
otherNames: []
brands: [Cabenuva]
setId: 1698baf3-f895-4c42-a1b1-e9ee3f20da36
uses: Replaces daily tablets for people whose HIV is already suppressed.
dosage: A nurse gives two injections into the buttocks, every month or every 2 months. A month of the same medicines as tablets may come first.
interactions: Rifampin, rifabutin, carbamazepine, oxcarbazepine, phenytoin, phenobarbital, repeated dexamethasone and St John's wort make it fail. Acid reducers and minerals affect only the tablets.
warnings: A missed visit lets the virus become resistant, so rebook at once. Report a rash with fever, yellow skin or low mood.
pregnancy: Little is known, and it stays in the body for a year or more. Tell your team early.
breastfeeding: It may be in milk long after the last injection, and HIV can be too.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, depression_or_anxiety]
