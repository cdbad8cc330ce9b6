name: Efavirenz, emtricitabine and tenofovir disoproxil
ingredients: [efavirenz, emtricitabine, tenofovir disoproxil]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Atripla, Viraday]
setId: fc9c2149-8d40-401b-af13-5ae7f953950a
boxedWarning: People who also carry hepatitis B can have a severe flare after stopping it.
uses: Treats HIV in people weighing at least 40 kg.
dosage: Take one tablet a day on an empty stomach. Bedtime makes the dizziness easier to bear.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: At bedtime }
interactions: It must not be taken with voriconazole or with elbasvir and grazoprevir. It weakens hormonal contraceptives, methadone and many others. Anti-inflammatories add to kidney harm.
warnings: Vivid dreams are common early on. Get help at once for depression, thoughts of suicide, a blistering rash or yellow skin. It can affect the kidneys and thin the bones.
pregnancy: The label warns of possible harm in the first three months. Keep taking it, and call your team soon.
breastfeeding: Its ingredients and HIV can all pass in milk, so ask your team.
pregnancyRisk: caution
breastfeedingRisk: caution
food: A meal increases its side effects.
alcohol: Alcohol adds to the dizziness.
cautionWith: [kidney_disease, liver_disease, depression_or_anxiety, epilepsy]
