name: Maraviroc
ingredients: [maraviroc]
route: oral
class: HIV medicine
category: infections
otherNames: []
brands: [Selzentry, Celsentri]
setId: 46f30ac5-c96b-429e-976d-8c5ee1c0761b
boxedWarning: It can injure the liver, sometimes after a rash or fever. Get seen at once for those, or for yellow skin.
uses: Treats the kind of HIV that enters cells through CCR5, with other antiretrovirals.
dosage: Adults take it twice a day. The dose is 150, 300 or 600 mg, depending on their other medicines.
doseFacts:
  - { label: Adults, value: 150–600 mg }
  - { label: How often, value: Twice a day }
interactions: Ritonavir, cobicistat, clarithromycin and azole antifungals call for the low dose; rifampin, efavirenz and carbamazepine for the high one. Avoid St John's wort. With severe kidney disease it must not be taken alongside any of these.
warnings: A spreading or blistering rash and chest pain are emergencies. It can make you faint on standing, particularly with kidney disease.
pregnancy: Data are limited. Stay on treatment and tell your HIV team.
breastfeeding: The label advises against it because HIV can pass in milk; follow your team's advice.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease, heart_disease]
