name: Ramipril
ingredients: [ramipril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Altace, Tritace, Cardace, Triatec, Ramace]
setId: 45707435-4fc8-457e-9ff2-02d7be9b4a6e
boxedWarning: Taken in pregnancy, it can injure or kill the baby. Tell your prescriber immediately if you become pregnant, so that it can be changed.
uses: Lowers blood pressure, treats heart failure after a heart attack, and prevents heart attacks and strokes in people at high risk.
dosage: For blood pressure, adults start on 2.5 mg once a day and settle on 2.5 to 20 mg a day. For heart protection the aim is 10 mg once a day, and for heart failure 5 mg twice a day, reached in steps.
doseFacts:
  - { label: Starting dose, value: 2.5 mg }
  - { label: Daily range, value: 2.5–20 mg }
interactions: It must not be taken within 36 hours of sacubitril. Potassium, spironolactone and trimethoprim can raise potassium dangerously, and lithium can build up. Anti-inflammatories, angiotensin blockers and aliskiren add to the kidney risk.
warnings: Swelling of the lips, tongue or throat is an emergency, even after years of use, and anyone who has had such swelling (angioedema) must not take it. A dry cough and early dizziness are common. Kidney function and potassium need checking, and you should get advice if vomiting or diarrhoea dries you out.
pregnancy: In the second and third trimesters it harms the baby's kidneys, lungs and skull. Arrange a safer medicine before conceiving, or the same day you find out.
breastfeeding: Repeated doses have not been studied, and the label advises against it. Enalapril is a better-known alternative.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Salt substitutes that contain potassium can push your level too high.
cautionWith: [kidney_disease]
