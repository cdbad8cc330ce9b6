name: Albendazole
ingredients: [albendazole]
route: oral
class: Worm treatment
category: infections
otherNames: []
brands: [Albenza, Zentel, Eskazole, Bandy]
setId: 06b5eefc-0b95-4862-b9b6-770063f2adf0
uses: Treats tapeworm cysts in the brain, liver, lungs or abdomen. In many countries it is also used for common gut worms.
dosage: For cysts, people of 60 kg or more take 400 mg twice a day. Lighter people take 15 mg per kg a day in two doses, up to 800 mg daily. Treatment for gut worms is much shorter and is not covered by this label.
interactions: Dexamethasone, praziquantel and cimetidine raise its level. Theophylline levels should be checked during and after a course.
warnings: Long courses need blood and liver tests every 2 weeks. Report fever, bruising or yellow skin. When brain cysts are treated, a fit or severe headache needs emergency care.
pregnancy: It may harm the baby, so a pregnancy test comes first. It is given in pregnancy only on a clinician's specific advice.
breastfeeding: Little has been studied about long courses; ask your prescriber.
pregnancyRisk: avoid
breastfeedingRisk: unknown
food: Take it with a meal when treating cysts, so that enough is absorbed.
cautionWith: [liver_disease]
