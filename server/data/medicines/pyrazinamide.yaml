name: Pyrazinamide
ingredients: [pyrazinamide]
route: oral
class: Tuberculosis antibiotic
category: infections
otherNames: [PZA]
brands: [Zinamide]
setId: 262d8829-728c-48db-b89b-88d13b87e684
uses: Treats active tuberculosis in adults and children, always with other TB medicines.
dosage: The dose is 15 to 30 mg per kg once a day, usually no more than 2 g. It is normally taken for the first 2 months of a course lasting 6 months or longer.
doseFacts:
  - { label: Once a day, value: 15–30 mg/kg }
  - { label: Usually for, value: 2 months }
interactions: Rifampin and isoniazid add to the strain on the liver, so blood tests are needed. It raises uric acid and works against gout medicines.
warnings: Contact your TB team the same day about vomiting, loss of appetite, dark urine or yellow eyes. A hot swollen joint may be gout. It is not used with severe liver damage or during a gout attack.
pregnancy: Formal data are few, though many countries include it in TB treatment for pregnant women. Untreated TB is the bigger danger.
breastfeeding: Small amounts enter milk, and breastfeeding can normally go on.
pregnancyRisk: unknown
breastfeedingRisk: low
alcohol: Drinking raises the risk of liver damage.
cautionWith: [liver_disease, diabetes]
