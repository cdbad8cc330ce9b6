name: Fluvastatin
ingredients: [fluvastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: []
brands: [Lescol, Lescol XL]
setId: 02db192f-0cdb-4aef-aa6e-cfb9b6cb0101
uses: Lowers cholesterol and slows the furring of the heart's arteries.
dosage: Adults take 20 to 80 mg a day, often as one 40 mg capsule in the evening. The top dose is taken as 40 mg twice a day, never as two capsules together.
doseFacts:
  - { label: Usual start, value: 40 mg }
  - { label: Daily limit, value: 80 mg }
interactions: Ciclosporin and fluconazole mean a lower dose is needed. Gemfibrozil, other fibrates, niacin and colchicine add to the risk of muscle damage. Warfarin, phenytoin and glibenclamide need closer monitoring.
warnings: Tell your doctor quickly about unexplained muscle pain or weakness, especially with dark urine or fever. It must not be used in active liver disease.
pregnancy: This label rules it out in pregnancy. Contact your prescriber if you are expecting or trying to conceive.
breastfeeding: The label says not to breastfeed while taking it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Heavy drinking raises the risk of liver injury.
cautionWith: [liver_disease, kidney_disease]
