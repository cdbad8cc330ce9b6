name: Pazopanib
ingredients: [pazopanib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Votrient]
setId: 115eb5bb-1403-fb3d-e063-6394a90ad320
boxedWarning: It can cause fatal liver damage, and liver tests are needed regularly.
uses: Treats advanced kidney cancer and soft tissue sarcoma.
dosage: Swallow 800 mg whole once a day, never crushed. Moderate liver disease calls for 200 mg.
doseFacts:
  - { label: Adults, value: 800 mg }
  - { label: Taken, value: Once a day }
interactions: Acid reducers such as omeprazole keep it from being absorbed. Ketoconazole and clarithromycin raise it, rifampin lowers it, and simvastatin adds to the liver risk. Avoid medicines that prolong the QT interval.
warnings: Check your blood pressure often. Bleeding, chest or severe belly pain, fainting, a bad headache or yellow skin is an emergency. It is paused around surgery, as wounds heal poorly.
pregnancy: It caused malformations in animals.
breastfeeding: Breastfeeding is not advised during treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it an hour before eating or two hours after, and avoid grapefruit.
cautionWith: [liver_disease, high_blood_pressure, heart_disease, heart_failure, blood_clots, stroke]
