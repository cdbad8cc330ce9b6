name: Teriflunomide
ingredients: [teriflunomide]
route: oral
class: Multiple sclerosis medicine
category: immune_system
otherNames: []
brands: [Aubagio]
setId: cbf32b27-e63a-4544-9c1f-6564e82200e5
boxedWarning: It can cause liver failure, so severe liver disease rules it out and blood tests are monthly at first. It can also cause birth defects, and needs reliable contraception.
uses: Reduces relapses in multiple sclerosis.
dosage: Take 7 or 14 mg once a day, with or without food.
doseFacts:
  - { label: Adults, value: 7 or 14 mg }
  - { label: Taken, value: Once a day }
interactions: It must not be taken with leflunomide, which turns into it. It raises rosuvastatin and repaglinide, and can lower the INR on warfarin.
warnings: Get prompt care for yellow skin, fever, a severe rash, a new cough or numb hands and feet. It stays in the body for up to two years unless it is washed out.
pregnancy: It must not be used. Call your specialist at once, as a wash-out treatment can remove it.
breastfeeding: Do not breastfeed while it is in your body.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol adds to the risk to the liver.
cautionWith: [liver_disease, weak_immune_system, high_blood_pressure]
