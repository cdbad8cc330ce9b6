name: Hydroxyurea
ingredients: [hydroxyurea]
route: oral
class: Antimetabolite for blood disorders
category: cancer
otherNames: [hydroxycarbamide]
brands: [Hydrea, Droxia, Siklos, Xromi]
setId: e76fd60e-7644-48c5-9857-3608a045000b
uses: Treats chronic myeloid leukaemia and some head and neck cancers. Other brands reduce painful crises in sickle cell disease.
dosage: Your specialist sets the dose by weight, kidney function and regular blood counts. Swallow capsules whole, without opening them, and wash your hands after touching them.
interactions: Didanosine and stavudine can cause fatal damage to the pancreas or liver with it. Avoid live vaccines. It can make some glucose sensors read falsely high.
warnings: It lowers blood counts, so fever, bleeding or unusual breathlessness needs same-day care. Report leg ulcers, and protect your skin from the sun because of the risk of skin cancer.
pregnancy: It causes birth defects in animals. Both women and men need contraception during treatment and for months afterwards.
breastfeeding: It passes into milk, and the label says not to breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, weak_immune_system]
