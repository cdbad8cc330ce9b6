name: Warfarin
ingredients: [warfarin]
route: oral
class: Blood thinner
category: blood
otherNames: [warfarin sodium]
brands: [Coumadin, Jantoven, Marevan, Warf, Uniwarfin]
setId: 7c4deb97-9966-4c8e-9ba6-bb260b71e130
boxedWarning: Warfarin can cause severe or fatal bleeding. Regular INR blood tests are essential, because other medicines, illness and changes in diet all alter its strength. Report any bleeding.
uses: Treats and prevents clots in the legs and lungs. It also prevents strokes in people with atrial fibrillation or a replacement heart valve, and further clots after a heart attack.
dosage: Your clinic sets the dose from your INR, which for most conditions should stay between 2.0 and 3.0. Adults usually start on 2 to 5 mg once a day and settle on 2 to 10 mg. Take it at the same time each day, and never double up after a missed dose.
interactions: Aspirin, anti-inflammatory painkillers, other blood thinners and SSRI antidepressants add to the bleeding risk. Amiodarone, many antibiotics and antifungals (miconazole gel included) raise the INR, while rifampin, carbamazepine and St John's wort lower it. Tell your clinic whenever any medicine or supplement starts or ends.
warnings: Get emergency care for bleeding that will not stop, black stools, blood in vomit or urine, a sudden severe headache or any blow to the head. Painful, darkening skin or purple toes also need urgent care. It must not be used with active bleeding, a bleeding disorder or dangerously high blood pressure, or around brain, spine or eye surgery, so tell dentists and surgeons well before any procedure.
pregnancy: It causes birth defects, miscarriage and bleeding in the baby, and is kept only for some women with mechanical heart valves. Call your clinic the same day if you may be pregnant.
breastfeeding: It is generally used while breastfeeding, as next to none reaches the milk. Watch the baby for bruising or bleeding.
pregnancyRisk: avoid
breastfeedingRisk: low
food: Keep the amount of vitamin K you eat steady from week to week; kale, spinach and broccoli are rich in it. Cranberry and grapefruit juice may raise the INR.
alcohol: Heavy or binge drinking upsets the INR and makes bleeding more likely.
cautionWith: [stomach_ulcer, liver_disease, kidney_disease, high_blood_pressure]
