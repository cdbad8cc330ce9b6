name: Elvitegravir, cobicistat, emtricitabine and tenofovir alafenamide
ingredients: [cobicistat, elvitegravir, emtricitabine, tenofovir alafenamide]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Genvoya]
setId: 34784acf-15ed-4715-b504-eb30430518e9
boxedWarning: If you also have hepatitis B, stopping it can cause a severe flare in the liver.
uses: Treats HIV in people weighing at least 25 kg.
dosage: Take one tablet once a day with food.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Cobicistat makes many medicines build up dangerously, among them simvastatin, lovastatin, alfuzosin, ergots, midazolam and fluticasone. Rifampin, carbamazepine and St John's wort make it fail. Keep antacids two hours away.
warnings: Have every new medicine checked, sprays and inhalers too. Kidney tests are needed. Weakness with fast breathing and belly pain is an emergency.
pregnancy: Its levels fall too low in later pregnancy. Ask promptly for a switch, without leaving a gap.
breastfeeding: The label advises against breastfeeding, since HIV can pass in milk; talk to your team.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
