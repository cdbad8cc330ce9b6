name: Fosphenytoin
ingredients: [fosphenytoin]
route: injection
class: Emergency anti-seizure medicine
category: nerves
otherNames: []
brands: [Cerebyx, Pro-Epanutin, Sesquient]
setId: 49b08648-6a83-42c7-ae7b-80c29f2534fc
boxedWarning: Given too fast, it can cause a severe fall in blood pressure and dangerous heart rhythms. The heart must be monitored during and after the infusion.
uses: Stops prolonged seizures, prevents seizures around brain surgery, and stands in for phenytoin when you cannot swallow.
dosage: Hospital staff dose it by weight, in phenytoin equivalents (PE). For a prolonged seizure, the first dose is 15 to 20 mg PE per kg into a vein.
interactions: The body turns it into phenytoin, which weakens many medicines, including hormonal contraceptives, some blood thinners and HIV treatments. Fluconazole, amiodarone, isoniazid and fluoxetine raise its level.
warnings: Tell staff immediately about a rash, fever, facial swelling or pain around the drip. Itching or burning during the infusion is common. It is unsafe with a very slow pulse or heart block.
pregnancy: Phenytoin can cause birth defects and bleeding in the newborn, but doctors may still need it to end a dangerous seizure.
breastfeeding: Phenytoin enters milk in small amounts; watch the baby for drowsiness.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [heart_disease, liver_disease, kidney_disease]
