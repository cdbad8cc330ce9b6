name: Nilotinib
ingredients: [nilotinib]
route: oral
class: Targeted leukaemia medicine
category: cancer
otherNames: []
brands: [Tasigna, Danziten]
setId: 8283672c-619f-fe60-3d25-040f95ac1440
boxedWarning: It disturbs the heart's rhythm (QT prolongation), and sudden deaths have occurred. It must not be taken with long QT syndrome or low potassium or magnesium, so ECGs and blood tests are required. Food near a dose, and medicines that raise its level or affect heart rhythm, add to the danger.
uses: Treats chronic myeloid leukaemia that carries the Philadelphia chromosome.
dosage: With the capsules, newly diagnosed adults take 300 mg twice a day, about 12 hours apart, and those changing from another treatment take 400 mg twice a day. Children's doses go by body size. Tablet brands use different doses and cannot be swapped like for like.
interactions: Clarithromycin, ketoconazole, ritonavir and medicines that prolong the QT interval should be avoided. Rifampin, St John's wort and acid blockers such as omeprazole weaken it.
warnings: Fainting, palpitations, chest pain, stroke signs or a cold painful leg need emergency care. Ring your cancer team at once about fever, bleeding, severe stomach pain or yellow skin. Blood counts are checked often.
pregnancy: Animal studies show it can kill or harm an unborn baby. Use reliable contraception, and tell your team straight away if you conceive.
breastfeeding: Do not breastfeed during treatment; your team will say how long to wait afterwards.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Eat nothing for 2 hours before and 1 hour after the capsules, and avoid grapefruit altogether.
cautionWith: [heart_disease, liver_disease, stroke]
