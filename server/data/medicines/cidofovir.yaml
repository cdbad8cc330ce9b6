name: Cidofovir
ingredients: [cidofovir]
route: injection
class: Antiviral for CMV
category: infections
otherNames: []
brands: [Vistide]
setId: 44966a7e-d777-40fb-956f-d0f31f737848
boxedWarning: Even one or two doses can cause kidney failure, so each is given with fluids, probenecid and fresh kidney tests. It can lower white cells, and caused cancer and birth defects in animals.
uses: Treats cytomegalovirus infection of the retina in people with AIDS.
dosage: It is given by drip at 5 mg per kg, weekly for two weeks and then every 2 weeks. The dose is cut or stopped if kidney tests worsen.
interactions: Other kidney-damaging medicines, including anti-inflammatories and aminoglycosides, must be stopped by your team a week before. The probenecid given with it affects zidovudine and many others.
warnings: Existing kidney damage, or a severe allergy to probenecid or sulfa medicines, rules it out. Report passing less urine, fever, eye pain or changes in sight without delay. Take all the probenecid tablets as instructed.
pregnancy: It harmed unborn animals at low doses, so contraception is needed during and after treatment.
breastfeeding: It should not be used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease]
