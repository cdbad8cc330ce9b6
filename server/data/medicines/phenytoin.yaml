name: Phenytoin
ingredients: [phenytoin]
route: oral
class: Epilepsy medicine
category: nerves
otherNames: [phenytoin sodium, diphenylhydantoin]
brands: [Dilantin, Epanutin, Phenytek, Dilantin Infatabs, Eptoin, Epamin, Hidantal]
setId: 3580e6a8-f7c3-44a0-a1eb-2a84ae589d21
uses: Prevents tonic-clonic and focal seizures, including those around brain surgery.
dosage: With the chewable tablets, adults start on two 50 mg tablets three times a day, then blood levels guide the dose. Children start on 5 mg per kg a day in two or three doses, up to 300 mg daily. The more usual capsules, and the liquid, are not equal to these tablets dose for dose, so keep to the form and brand prescribed.
interactions: It weakens many medicines, including hormonal contraceptives, blood thinners, steroids and HIV treatments. Fluconazole, amiodarone, isoniazid, co-trimoxazole and valproate can push it to toxic levels. Check every new medicine with a pharmacist.
warnings: A rash, fever, swollen glands or yellow skin needs urgent care, and it must not be used again once it has injured the liver. Slurred speech, staggering or flickering eyes suggests the level is too high. Stopping abruptly can cause non-stop seizures; also report low mood and swollen gums. People of Asian ancestry may carry a gene that makes severe rashes likelier.
pregnancy: It raises the risk of cleft palate, heart defects and developmental problems. Do not stop it yourself; see your specialist urgently, ideally before conceiving.
breastfeeding: It enters milk, and the label leaves you and your doctor to weigh the risk. Breastfeeding is generally supported; mention any unusual sleepiness in the baby.
pregnancyRisk: avoid
breastfeedingRisk: low
food: Tube feeds and nutrition drinks reduce its absorption, so ask about spacing them.
alcohol: A binge raises its level, while regular heavy drinking lowers it.
cautionWith: [liver_disease, heart_disease, depression_or_anxiety]
