name: Simvastatin
ingredients: [simvastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: []
brands: [Zocor, FloLipid, Simvador, Lipex, Simvotin]
setId: 871251c0-36a1-4a32-9eab-ff6c1e925ca9
uses: Lowers LDL cholesterol and triglycerides, and cuts the chance of heart attack and stroke in people at high risk.
dosage: Adults usually take 20 to 40 mg once a day in the evening. The limit is 40 mg, except for people who have already taken 80 mg for 12 months or more without muscle trouble. Children aged 10 and over with inherited high cholesterol take 10 to 40 mg.
doseFacts:
  - { label: 'Adults, each evening', value: 20–40 mg }
  - { label: Usual daily limit, value: 40 mg }
interactions: It must not be combined with clarithromycin, erythromycin, itraconazole and similar antifungals, ritonavir, cobicistat, gemfibrozil, ciclosporin or danazol, which can lead to muscle breakdown. Amlodipine, diltiazem, verapamil, amiodarone, dronedarone and ranolazine call for a lower dose. It can strengthen warfarin.
warnings: Call your doctor promptly about unexplained muscle pain or weakness, and the same day if your urine turns dark. Older age, kidney disease and an underactive thyroid raise that risk. Yellow skin or eyes may mean liver injury, and it must not be used in liver failure or advanced cirrhosis.
pregnancy: A growing baby needs cholesterol, so treatment is normally paused; tell your prescriber as soon as you know. Studies of accidental use have not found more birth defects.
breastfeeding: Breastfeeding is not advised on a statin, since it could interfere with the baby's own cholesterol.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice, which raises simvastatin levels and the risk of muscle damage.
alcohol: Heavy drinking makes liver injury more likely.
cautionWith: [liver_disease, kidney_disease]
