name: Tenofovir alafenamide
ingredients: [tenofovir alafenamide]
route: oral
class: Hepatitis B antiviral
category: infections
otherNames: [TAF]
brands: [Vemlidy, HepBest]
setId: 72e6b33c-0351-4070-9172-eeaa186c01d2
boxedWarning: Hepatitis B can flare badly after it is stopped, so the liver is monitored for months afterwards.
uses: Suppresses long-term hepatitis B, from the age of six.
dosage: Take one 25 mg tablet a day with food.
doseFacts:
  - { label: Dose, value: 25 mg }
  - { label: Taken, value: Once a day }
interactions: Rifampin, carbamazepine, phenytoin and St John's wort lower its level. Regular anti-inflammatories add to kidney strain.
warnings: Have an HIV test first, because alone it lets HIV become resistant. Kidney tests are needed. Fast breathing with weakness and belly pain is an emergency.
pregnancy: A pregnancy registry shows no significant rise in birth defects.
breastfeeding: It is present in milk, with no harm to babies reported.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
