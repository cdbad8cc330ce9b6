name: Procarbazine
ingredients: [procarbazine]
route: oral
class: Chemotherapy for lymphoma
category: cancer
otherNames: [procarbazine hydrochloride]
brands: [Matulane, Natulan]
setId: 1aa75a3a-18c9-49e1-91a6-293d0b7da756
boxedWarning: It should be taken only under a doctor experienced in chemotherapy, with the blood tests needed to monitor it.
uses: Treats advanced Hodgkin lymphoma together with other cancer medicines.
dosage: Your team works out the dose from your size and blood counts. In one standard combination it is 100 mg per square metre of body surface daily for 14 days of each cycle.
interactions: It acts as an MAOI, so decongestants, stimulants and antidepressants can cause dangerous reactions. Opioids, barbiturates, drowsy antihistamines and phenothiazines deepen sedation.
warnings: Fever, bleeding or bruising can mean low blood counts and needs emergency care. Call your team before the next dose if you get mouth sores, diarrhoea, tingling or confusion. It can cause infertility and later cancers.
pregnancy: It can cause malformations, so pregnancy must be avoided during treatment.
breastfeeding: Do not breastfeed, as it may damage the baby's cells.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid foods rich in tyramine, such as ripe cheese and cured meats; the label also names yoghurt and bananas.
alcohol: Do not drink; it can cause flushing, vomiting and a pounding headache.
cautionWith: [liver_disease, kidney_disease]
