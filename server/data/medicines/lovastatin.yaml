name: Lovastatin
ingredients: [lovastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: [mevinolin]
brands: [Mevacor, Altoprev, Altocor]
setId: 9438d8a0-ca5b-4676-aab9-d0241ccff6c9
uses: Reduces cholesterol and the risk of heart attack.
dosage: The usual start is 20 mg with the evening meal. It is adjusted no more often than every 4 weeks, within a range of 10 to 80 mg a day. Slow-release Altoprev has a lower limit.
doseFacts:
  - { label: Usual start, value: 20 mg }
  - { label: When, value: Evening meal }
  - { label: Standard tablet limit, value: 80 mg a day }
interactions: Clarithromycin, erythromycin, itraconazole, ketoconazole, nefazodone and HIV protease inhibitors must not be taken with it. Avoid gemfibrozil and ciclosporin too. Diltiazem, verapamil and amiodarone limit the safe dose.
warnings: Rarely it breaks down muscle and damages the kidneys, so report unexplained aches, weakness or brown urine promptly. It is not for people with active liver disease.
pregnancy: Its label forbids use in pregnancy; tell your prescriber if you conceive or plan to.
breastfeeding: Women taking it are advised not to breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice, which raises the risk of muscle damage.
alcohol: Tell your doctor if you drink heavily, because of the risk to the liver.
cautionWith: [liver_disease, kidney_disease]
