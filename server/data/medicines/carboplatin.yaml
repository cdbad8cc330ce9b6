name: Carboplatin
ingredients: [carboplatin]
route: injection
class: Platinum chemotherapy
category: cancer
otherNames: []
brands: [Paraplatin, Kyxata]
setId: 4c89cedc-e48b-445c-ad05-54dbe60e4fb0
boxedWarning: It suppresses the bone marrow, which can lead to infection, bleeding and anaemia. A severe allergic reaction can start within minutes.
uses: Treats ovarian cancer, and is used for several others.
dosage: It is given by drip, typically every 4 weeks, in a dose worked out from body size or kidney function. Blood counts must recover first.
interactions: Gentamicin and other medicines that harm the kidneys or hearing do more damage with it.
warnings: A fever is an emergency, as is bleeding that will not stop. Tell the nurse at once about itching or breathlessness during the drip. An allergy to any platinum medicine rules it out, as do very low blood counts or serious bleeding.
pregnancy: It can harm the baby, so use contraception.
breastfeeding: Breastfeeding is not safe during chemotherapy.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, weak_immune_system]
