name: Artemether with lumefantrine
ingredients: [artemether, lumefantrine]
route: oral
class: Malaria treatment
category: infections
otherNames: [co-artemether]
brands: [Coartem, Riamet, Lumerax, Lonart]
setId: null
uses: Treats uncomplicated malaria. It does not prevent it.
dosage: It is a short course at set times, with the number of tablets chosen by body weight. Finish every dose, and ask what to do if you vomit soon after one.
interactions: Rifampicin, carbamazepine, phenytoin and St John's wort can make it fail. Quinine and other QT-lengthening medicines add to the heart rhythm risk. Hormonal contraception may be less reliable.
warnings: Confusion, fits, trouble breathing or being unable to keep tablets down means hospital now. Go back if the fever persists or returns.
pregnancy: Malaria is dangerous in pregnancy and needs treating the same day. This combination is routinely used for it.
breastfeeding: Little has been measured in milk. Do not delay treatment; ask the prescriber about feeding.
pregnancyRisk: low
breastfeedingRisk: unknown
food: Take it with food or milk so that it is absorbed. Avoid grapefruit juice.
cautionWith: [heart_disease]
