name: Valbenazine
ingredients: [valbenazine]
route: oral
class: Medicine for involuntary movements
category: nerves
otherNames: []
brands: [Ingrezza]
setId: 4c970164-cafb-421f-9eb5-c226ef0a3417
boxedWarning: People with Huntington's disease can become depressed or suicidal on it. Report any change in mood or behaviour without delay.
uses: Treats tardive dyskinesia, and the jerky movements of Huntington's disease.
dosage: It starts at 40 mg once a day and is usually raised to 80 mg. With liver disease it stays at 40 mg.
doseFacts:
  - { label: Usual start, value: 40 mg }
  - { label: Usual dose, value: 80 mg }
interactions: Avoid MAO inhibitors, and rifampin, carbamazepine or St John's wort. Paroxetine, fluoxetine, clarithromycin and azole antifungals call for the low dose. It raises digoxin.
warnings: Throat swelling, fainting, or fever with rigid muscles is an emergency. It can cause sleepiness, slowness and falls.
pregnancy: Animal studies suggest harm, and human data are lacking.
breastfeeding: Breastfeeding should wait until some days after the last dose.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [depression_or_anxiety, liver_disease, heart_disease]
