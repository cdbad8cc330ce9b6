name: Carteolol eye drops
ingredients: [carteolol]
route: ophthalmic
class: Beta blocker eye drops
category: eyes_and_ears
otherNames: []
brands: [Ocupress, Teoptic]
setId: 571fe550-399d-4296-835c-37aa1ab9b409
uses: Reduces raised eye pressure, including in open-angle glaucoma.
dosage: Put one drop in each affected eye twice a day.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: How often, value: Twice a day }
interactions: Beta blocker tablets, and other medicines that slow the pulse, can add to its effect on the heart.
warnings: It must not be used with asthma, severe COPD, heart block or a very slow pulse, because drops of this kind have caused fatal attacks. Get urgent help for wheezing or fainting.
pregnancy: It has not been adequately studied in pregnancy.
breastfeeding: It is not known if the drops reach breast milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [asthma, copd, heart_failure, diabetes]
