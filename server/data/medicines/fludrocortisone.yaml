name: Fludrocortisone
ingredients: [fludrocortisone]
route: oral
class: Salt-retaining steroid
category: hormones
otherNames: []
brands: [Florinef]
setId: 933e28ef-05e8-419e-a786-21eab67f33a2
uses: Replaces the hormone that holds salt and water in the body, in Addison's disease and salt-losing adrenal conditions.
dosage: The usual dose in Addison's disease is 0.1 mg a day, generally with hydrocortisone. Blood pressure and blood tests show whether you need as much as 0.2 mg a day, or a tablet on only three days a week.
doseFacts:
  - { label: Usual dose, value: 0.1 mg }
  - { label: How often, value: Once a day }
interactions: Water tablets and amphotericin add to potassium loss, which makes digoxin more dangerous. Rifampicin and phenytoin weaken it, and doses of warfarin or diabetes medicines may need changing.
warnings: Report swollen ankles, quick weight gain, bad headaches or muscle weakness. It can hide signs of infection, and the label rules it out with a fungal infection inside the body. Never run out or stop suddenly, and carry a steroid card.
pregnancy: It has not been formally studied, but replacement must carry on in pregnancy. Your specialist may adjust the dose.
breastfeeding: Steroids enter milk in small amounts; this one has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Salty food increases its effect, so follow your specialist's advice on salt.
cautionWith: [high_blood_pressure, heart_failure]
