name: Elexacaftor, tezacaftor and ivacaftor
ingredients: [elexacaftor, ivacaftor, tezacaftor]
route: oral
class: Cystic fibrosis medicine
category: breathing
otherNames: []
brands: [Trikafta, Kaftrio]
setId: f354423a-85c2-41c3-a9db-0f3aee135d8d
boxedWarning: It can cause liver failure, even in people with a healthy liver. Liver tests are monthly at first and continue throughout. It is not used in severe liver disease, and seldom in moderate.
uses: Treats the cause of cystic fibrosis in people from age two whose gene variant responds.
dosage: From age 12, take two of the combined tablets in the morning and one 150 mg ivacaftor tablet in the evening. Younger children are dosed by weight.
interactions: Rifampin, carbamazepine and St John's wort make it fail. Azole antifungals, clarithromycin and erythromycin require a much lower dose.
warnings: Yellow skin, dark urine or belly pain needs same-day care. Report severe headaches with changed vision, low mood or thoughts of suicide. Children need eye checks for cataracts.
pregnancy: Information is still limited, so decide with your cystic fibrosis team.
breastfeeding: Its effects on a nursing baby are not well known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Take it with food that contains fat, and avoid grapefruit.
cautionWith: [liver_disease, depression_or_anxiety]
