name: Colesevelam
ingredients: [colesevelam]
route: oral
class: Bile acid binder
category: heart
otherNames: []
brands: [Welchol, Cholestagel]
setId: 0127afae-8d8d-43f2-97f9-4f99f6947e81
uses: Lowers LDL cholesterol, and blood sugar in type 2 diabetes.
dosage: Take 6 tablets once a day, or 3 twice a day, with a meal and a drink.
doseFacts:
  - { label: Each day, value: 6 tablets }
interactions: Take levothyroxine, the contraceptive pill, phenytoin, cyclosporine, olmesartan, sulfonylureas and vitamins four hours before it. Warfarin needs extra INR checks.
warnings: It can raise triglycerides and block the bowel, so severe belly pain or vomiting needs urgent care. Very high triglycerides, pancreatitis caused by them or a past bowel blockage rules it out. Constipation is common.
pregnancy: It is not absorbed, but can reduce the vitamins that you take in.
breastfeeding: It stays in the gut, so none is expected in milk.
pregnancyRisk: unknown
breastfeedingRisk: low
