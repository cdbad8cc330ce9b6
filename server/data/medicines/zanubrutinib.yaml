name: Zanubrutinib
ingredients: [zanubrutinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Brukinsa]
setId: 3e08fe23-d70e-424c-bc51-1222e320f902
uses: Treats chronic lymphocytic leukaemia, Waldenström's macroglobulinaemia and some lymphomas.
dosage: Take 160 mg twice a day or 320 mg once, with water. Severe liver disease needs less.
doseFacts:
  - { label: Daily total, value: 320 mg }
interactions: Its dose is lowered with azole antifungals, clarithromycin or diltiazem. Avoid rifampin and carbamazepine. Aspirin and blood thinners increase bleeding.
warnings: Black stools, a severe headache, fever or an irregular pulse needs urgent care. It may be paused around surgery. Use sun protection.
pregnancy: It caused heart defects in animals, so prevent pregnancy.
breastfeeding: Do not breastfeed during treatment or just after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit and Seville oranges.
cautionWith: [liver_disease, heart_disease, weak_immune_system]
