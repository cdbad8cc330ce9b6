name: Dextromethorphan with quinidine
ingredients: [dextromethorphan, quinidine]
route: oral
class: Medicine for emotional outbursts
category: nerves
otherNames: []
brands: [Nuedexta]
setId: c8cce784-8c5f-415b-8068-76e5d481d159
uses: Lessens the sudden, uncontrollable laughing or crying that can follow brain injury or nerve disease.
dosage: Take one capsule a day for the first week, then one every 12 hours.
interactions: It must not be taken with MAO inhibitors, quinine, mefloquine, thioridazine or pimozide. It raises digoxin and many antidepressant levels, and adds to other medicines' effects on heart rhythm.
warnings: Fainting, palpitations or unexplained bruising is an emergency. Heart failure, heart block or a long QT interval rules it out, as does a past blood, liver or lupus-like reaction to quinine, quinidine or mefloquine. Dizziness can lead to falls.
pregnancy: It caused malformations in rabbits, and human data are lacking.
breastfeeding: Quinidine enters milk, with unknown effect on the baby.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_failure, heart_disease, liver_disease]
