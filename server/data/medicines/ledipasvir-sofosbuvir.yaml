name: Ledipasvir with sofosbuvir
ingredients: [ledipasvir, sofosbuvir]
route: oral
class: Hepatitis C antiviral
category: infections
otherNames: []
brands: [Harvoni]
setId: 46f4a73b-0cd6-4902-9092-3ac79e882c1a
boxedWarning: Past or present hepatitis B can flare during or after treatment, sometimes fatally, so everyone is tested first.
uses: Cures most long-term hepatitis C of genotypes 1, 4, 5 and 6, from age 3.
dosage: Adults take one tablet a day, commonly for 12 weeks. The length depends on the virus, earlier treatment and the state of the liver.
interactions: With amiodarone the heart can slow dangerously. Rifampin, carbamazepine, St John's wort and acid medicines weaken it, and rosuvastatin is not advised with it.
warnings: Get care at once for yellow skin, dark urine, fainting or a very slow pulse. Missed doses lower the chance of cure.
pregnancy: Human data are lacking. If ribavirin is added, neither partner may start a pregnancy.
breastfeeding: It is not known to what extent either ingredient reaches human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
