name: Cyclophosphamide
ingredients: [cyclophosphamide]
route: oral
class: Chemotherapy
category: cancer
otherNames: []
brands: [Cytoxan, Endoxan, Neosar]
setId: 0e1cb955-99c8-4fe5-89d1-399c8e52174e
uses: Treats lymphomas, leukaemias and other cancers, and a kidney disease of children called nephrotic syndrome.
dosage: For cancer, capsules are dosed at 1 to 5 mg per kg once a day. Swallow them whole in the morning, and drink plenty to protect your bladder.
interactions: HIV protease inhibitors and other marrow-suppressing medicines increase its toxicity. It can alter warfarin's effect. Avoid live vaccines.
warnings: A fever is an emergency. Also report blood in the urine, bruising or breathlessness straight away. It can cause infertility and later cancers. It must not be used if the flow of urine is blocked.
pregnancy: It causes malformations and miscarriage. Contraception is needed during treatment and well afterwards, for men too.
breastfeeding: It has lowered babies' blood counts through milk. Do not breastfeed until at least a week after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [weak_immune_system, kidney_disease, heart_disease]
