name: Pyridoxine
ingredients: [pyridoxine]
route: injection
class: Vitamin B6
category: supplements
otherNames: [vitamin B6, pyridoxine hydrochloride]
brands: []
setId: a56d11c0-b033-4201-85ff-fc710506481a
uses: Corrects a lack of vitamin B6, whether from diet or from medicines such as isoniazid. The injection is for people who cannot take the usual tablets.
dosage: By injection, a dietary shortage is treated with 10 to 20 mg a day for 3 weeks, followed by a multivitamin. For tablets, follow the pack or your prescription.
interactions: It cancels the effect of levodopa taken alone, but not of levodopa combined with carbidopa.
warnings: High doses over months can damage nerves, so report tingling or numb hands and feet. The injection contains aluminium, which can build up when the kidneys are weak.
pregnancy: Your need for it rises in pregnancy, and it sometimes helps with morning sickness.
breastfeeding: It is a normal part of breast milk, and ordinary doses are fine. The label asks for caution with the injection.
pregnancyRisk: low
breastfeedingRisk: low
