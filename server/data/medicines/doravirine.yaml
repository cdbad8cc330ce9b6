name: Doravirine
ingredients: [doravirine]
route: oral
class: HIV medicine
category: infections
otherNames: []
brands: [Pifeltro]
setId: 76ce1f00-28c0-4314-bd2c-d473fe3d0970
uses: Treats HIV, always together with other antiretrovirals.
dosage: People weighing at least 35 kg take 100 mg once a day, with or without food. With rifabutin it is taken twice a day.
doseFacts:
  - { label: Dose, value: 100 mg }
  - { label: Taken, value: Once a day }
interactions: Rifampin, rifapentine, carbamazepine, oxcarbazepine, phenytoin, phenobarbital, enzalutamide and St John's wort make it fail, and must not be taken with it.
warnings: Missed doses let the virus become resistant. A painful or blistering rash is an emergency. Old infections can flare as the immune system recovers.
pregnancy: Animal studies were reassuring, but human data are scarce. Keep taking it while your team advises.
breastfeeding: Its passage into milk is unknown, and HIV can pass that way, so plan feeding with your team.
pregnancyRisk: unknown
breastfeedingRisk: caution
