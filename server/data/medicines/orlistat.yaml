name: Orlistat
ingredients: [orlistat]
route: oral
class: Fat blocker for weight loss
category: stomach
otherNames: [tetrahydrolipstatin]
brands: [Alli, Xenical, Orlos]
setId: 14a75092-f910-53df-e063-6294a90acc66
isOverTheCounter: true
uses: Helps overweight adults lose weight on a low-fat, lower-calorie diet by letting some of the fat in food pass through unabsorbed.
dosage: From age 18, take 1 capsule with each meal that contains fat, and no more than 3 a day. Take a multivitamin at bedtime to make up for vitamins lost with the fat.
doseFacts:
  - { label: With each meal, value: 1 capsule }
  - { label: Daily limit, value: 3 capsules }
interactions: Do not use it with ciclosporin or after an organ transplant. Check first if you take warfarin, amiodarone, levothyroxine, or medicines for diabetes, epilepsy or HIV, as it can change how they work.
warnings: Oily leakage, wind and urgent stools are common. Stop and see a doctor for yellow skin, dark urine, severe belly pain or more frequent seizures. Ask before using it if you have had gallstones, kidney stones or pancreatitis.
pregnancy: It must not be used in pregnancy, when losing weight can harm the baby.
breastfeeding: The label says not to use it while breastfeeding; it can lower the vitamins you absorb.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: A fatty meal makes the bowel effects much worse.
cautionWith: [epilepsy, diabetes, thyroid_disease, kidney_disease]
