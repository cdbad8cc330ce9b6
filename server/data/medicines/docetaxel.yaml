name: Docetaxel
ingredients: [docetaxel]
route: injection
class: Taxane chemotherapy
category: cancer
otherNames: []
brands: [Taxotere]
setId: 1263799c-13dc-488b-b158-b834736a4e66
boxedWarning: It can cause fatal infections, severe allergic reactions and fluid retention. The danger is greatest when liver tests are abnormal.
uses: Treats cancers of the breast, lung, prostate, stomach, and head and neck.
dosage: It is dripped in over 1 hour every 3 weeks, dosed by body size. Take the steroid tablets that go with it exactly as told.
interactions: Ketoconazole, ritonavir and clarithromycin can double its level and should be avoided.
warnings: Fever, or belly pain with diarrhoea, needs hospital care at once. Report swelling, numbness, peeling skin or changes in vision. It is withheld when white cells are low, and after a severe reaction to it or to polysorbate 80.
pregnancy: It can harm the baby; both partners need contraception.
breastfeeding: Do not breastfeed during the course.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: The drip contains alcohol, which can affect driving afterwards.
cautionWith: [liver_disease, weak_immune_system]
