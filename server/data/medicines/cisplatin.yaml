name: Cisplatin
ingredients: [cisplatin]
route: injection
class: Platinum chemotherapy
category: cancer
otherNames: []
brands: [Platinol]
setId: 76aea034-6d58-4390-a164-36aa09c1f101
boxedWarning: It can severely damage the kidneys and hearing, lower blood counts, and cause heavy vomiting or a sudden allergic reaction.
uses: Treats advanced cancers of the testicle, ovary and bladder, among others.
dosage: It is dripped in slowly with plenty of fluid, in cycles 3 to 4 weeks apart. The dose goes by body size.
interactions: Aminoglycoside antibiotics and loop diuretics add to kidney and ear damage. Levels of seizure medicines can fall.
warnings: Call your team at any hour for fever, or vomiting that stops you drinking. Report ringing ears and numb fingers or toes before the next cycle. Existing kidney damage, hearing loss, low blood counts or a platinum allergy rules it out.
pregnancy: It can injure an unborn baby, and pregnancy should be prevented.
breastfeeding: It has been found in milk, so do not breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, weak_immune_system]
