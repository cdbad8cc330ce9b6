name: Sofosbuvir with velpatasvir
ingredients: [sofosbuvir, velpatasvir]
route: oral
class: Hepatitis C antiviral
category: infections
otherNames: [velpatasvir]
brands: [Epclusa]
setId: d0c1a945-4440-4b5c-81aa-693ed3db597c
boxedWarning: Hepatitis B can flare during or after treatment and has caused liver failure and death. Everyone is tested for it beforehand and monitored if they have ever had it.
uses: Cures all the main types of long-term hepatitis C, from age three.
dosage: Adults take one tablet (400 mg with 100 mg) once a day for 12 weeks, with or without food. Children are dosed by weight, and ribavirin is added in advanced cirrhosis.
doseFacts:
  - { label: 'Adults, once a day', value: One tablet }
  - { label: Course, value: 12 weeks }
interactions: Avoid amiodarone, which with it can nearly stop the heart. Rifampin, carbamazepine, efavirenz and St John's wort weaken it, as do antacids and acid blockers unless carefully timed. It raises rosuvastatin and digoxin levels.
warnings: Get emergency help for near-fainting, chest pain or a very slow pulse. Report jaundice promptly. If you have diabetes, watch for low blood sugar as the infection clears.
pregnancy: Human data are inadequate. If ribavirin is added, pregnancy must be avoided by both partners.
breastfeeding: Its passage into human milk has not been established.
pregnancyRisk: unknown
breastfeedingRisk: unknown
