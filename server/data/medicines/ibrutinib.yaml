name: Ibrutinib
ingredients: [ibrutinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Imbruvica]
setId: 0dfd0279-ff17-4ea9-89be-9803c71bab44
uses: Treats chronic lymphocytic leukaemia, Waldenström's macroglobulinaemia and long-lasting graft-versus-host disease.
dosage: Adults take 420 mg once a day. Your specialist lowers this for liver disease, side effects or certain other medicines.
doseFacts:
  - { label: Adults, value: 420 mg }
  - { label: Taken, value: Once a day }
interactions: Azole antifungals, clarithromycin, diltiazem and verapamil make it build up, and rifampin clears it. Blood thinners and aspirin add to the bleeding it can cause.
warnings: 'Bleeding can be fatal: black stools or a sudden bad headache is an emergency. Get urgent care too for fever, fainting or an uneven heartbeat. Tell any surgeon or dentist that you take it.'
pregnancy: It caused malformations in animals, so pregnancy should be prevented during treatment.
breastfeeding: Wait until a week after the last dose before breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Keep off grapefruit and Seville oranges, including marmalade.
cautionWith: [heart_disease, heart_failure, high_blood_pressure, liver_disease]
